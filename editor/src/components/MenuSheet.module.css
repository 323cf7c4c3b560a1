.row {
  --row-tint: var(--color-primary);
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  min-height: var(--size-tile);
  padding: 6px 0;
  text-align: start;
}

.row[data-destructive='true'] {
  --row-tint: var(--color-error);
  color: var(--color-error);
}

.tile {
  display: grid;
  padding: var(--space-sm);
  border-radius: 10px;
  background: color-mix(in srgb, var(--row-tint) 13%, transparent);
  color: var(--row-tint);
}

.label {
  flex: 1;
  overflow-wrap: anywhere;
}

.description {
  display: block;
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
}
