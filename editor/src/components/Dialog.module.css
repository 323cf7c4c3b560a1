.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-xs) var(--space-xs);
}

.message {
  margin: 0;
  color: var(--color-secondary-text);
  line-height: 1.4;
  overflow-wrap: anywhere;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);
  margin-top: var(--space-xs);
}

.actions > * {
  flex: 1;
}

.quotation {
  max-height: 30vh;
  margin: 0;
  padding: var(--space-md);
  overflow-y: auto;
  border-radius: var(--radius-control);
  background: var(--color-input);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
