.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-tile);
  padding: var(--space-sm) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;
}

.button[data-variant='secondary'] {
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  color: var(--color-primary);
}

.button[data-variant='destructive'] {
  background: var(--color-error);
}
