.target {
  flex: none;
  min-height: var(--size-touch-target);
}

.chip {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-sheet);
  background: var(--color-surface);
  font-size: 14px;
  white-space: nowrap;
}

.target[aria-pressed='true'] .chip {
  border-color: var(--color-primary);
  background: var(--color-primary);
  color: var(--color-on-primary);
}
