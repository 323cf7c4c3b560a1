.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  width: 100%;
  font-size: var(--font-size-secondary);
}

.field label {
  color: var(--color-secondary-text);
  font-weight: 600;
}

.field input {
  width: 100%;
  min-height: var(--size-tile);
  padding: 0 var(--space-md);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-input);
  font-size: var(--font-size-body);
}

.field input[aria-invalid='true'] {
  border-color: var(--color-error);
}

.field [role='alert'] {
  color: var(--color-error);
}
