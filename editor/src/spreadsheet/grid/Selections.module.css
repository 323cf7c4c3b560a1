.selections {
  position: absolute;
  z-index: 3;
  color: var(--color-primary);
}

.outline {
  position: absolute;
  border: 2px solid;
  pointer-events: none;
}

.outline[data-kind='range'] {
  background: color-mix(in srgb, var(--color-accent) 16%, transparent);
}

.outline[data-kind='reference'] {
  border-style: dashed;
  background: color-mix(in srgb, currentColor 10%, transparent);
}

.outline[data-kind='draft'] {
  display: flex;
  align-items: center;
  justify-content: flex-end;
  overflow: hidden;
  padding: 0 3px;
  background: var(--color-surface);
  box-shadow: 0 2px 8px rgb(0 0 0 / 25%);
}

/* Short text starts at the left. Long text shows its end, where the user is typing. */
.outline[data-kind='draft'] span {
  margin-right: auto;
  color: var(--color-text);
  white-space: pre;
}

.name {
  position: absolute;
  bottom: 100%;
  left: -2px;
  padding: 1px 6px;
  border-radius: 4px 4px 0 0;
  color: white;
  font-size: 11px;
  font-weight: 600;
  white-space: nowrap;
}

.name[data-below='true'] {
  top: min(100%, 30px);
  bottom: auto;
  border-radius: 0 0 4px 4px;
}

/* The touch target is much larger than the dot. A tap on it still reaches the cell below. */
.handle {
  position: absolute;
  display: grid;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  translate: -50% -50%;
  touch-action: none;
}

.handle::before {
  content: '';
  width: 14px;
  height: 14px;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  background: currentColor;
}

@media (pointer: fine) {
  .handle {
    width: 14px;
    height: 14px;
    cursor: crosshair;
  }
}
