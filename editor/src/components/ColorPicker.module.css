.picker {
  width: 100%;
}

.grid {
  display: grid;
  grid-template-columns: repeat(6, var(--size-touch-target));
  justify-content: space-between;
  row-gap: var(--space-xs);
  margin: var(--space-xs) 0;
}

.swatch {
  height: var(--size-touch-target);
  border: 4px solid var(--color-surface);
  border-radius: 50%;
  box-shadow: inset 0 0 0 1px rgb(128 128 128 / 40%);
}

.swatch[aria-pressed='true'] {
  outline: 2px solid var(--color-primary);
  outline-offset: -2px;
}
