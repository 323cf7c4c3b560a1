.workspace {
  display: flex;
  flex: 1;
  min-height: 0;
}

.slideArea {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
}

.preview {
  display: grid;
  grid-template: 4fr / repeat(4, 1fr);
  grid-auto-rows: 1fr;
  gap: 6px;
  height: 100%;
  padding: var(--space-sm);
  filter: drop-shadow(0 0 1px var(--color-secondary-text));
  pointer-events: none;
}

.preview > :first-child {
  grid-column: 1 / -1;
}

.empty {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-lg);
  height: 100%;
}

.empty h2 {
  margin: 0;
  font-size: var(--font-size-header);
  font-weight: 600;
}

.emptyIcon {
  display: grid;
  padding: 20px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--tint-presentation) 13%, transparent);
  color: var(--tint-presentation);
}
