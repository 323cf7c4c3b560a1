.frame {
  position: absolute;
  z-index: 4;
  color: var(--color-primary);
}

/* The cells below a locked object stay reachable. */
.frame[data-selectable='false'] {
  pointer-events: none;
}

.frame[data-selected='true'] {
  z-index: 5;
  outline: 2px solid;
  touch-action: none;
  cursor: move;
}

.image,
.shape,
.placeholder {
  width: 100%;
  height: 100%;
  overflow: hidden;
}

.image {
  display: block;
  object-fit: contain;
  object-position: top left;
}

.shape {
  padding: 0.3em 0.6em;
  border: 1px solid var(--color-border);
  color: var(--color-text);
  font-size: 1.15em;
  white-space: pre-wrap;
}

.placeholder {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 2px;
  border: 1px dashed var(--color-secondary-text);
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--color-input) 92%, transparent);
  color: var(--color-secondary-text);
  text-align: center;
  white-space: pre-wrap;
}
