.saveState {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
}

.saveState[data-save-state='saved'] > :first-child {
  color: var(--color-success);
}

.saveState[data-save-state='reconnecting'] {
  color: var(--color-warning);
}

.label {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
