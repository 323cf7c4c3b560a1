.bar {
  display: flex;
  align-items: center;
  margin: 0 var(--space-lg);
  border: 1px solid var(--color-border);
  border-radius: var(--radius-control);
  background: var(--color-input);
}

.bar:focus-within {
  border-color: var(--color-accent);
}

.functions {
  flex: none;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  color: var(--color-secondary-text);
  font-style: italic;
}

/* The text area is transparent and lies over a copy of its text with coloured references. */
.field {
  display: grid;
  flex: 1;
  grid-template-columns: minmax(0, 1fr);
  min-width: 0;
  max-height: 5.4em;
  overflow-y: auto;
}

.highlights,
.field textarea {
  grid-area: 1 / 1;
  padding: 11px var(--space-sm) 11px 0;
  line-height: 1.375;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}

.field textarea {
  margin: 0;
  overflow: hidden;
  border: 0;
  outline: none;
  background: none;
  color: transparent;
  caret-color: var(--color-text);
  resize: none;
}

.field textarea::placeholder {
  color: var(--color-secondary-text);
  white-space: nowrap;
}

.field textarea::selection {
  background: color-mix(in srgb, var(--color-accent) 35%, transparent);
}

.confirm {
  display: flex;
  color: var(--color-success);
}
