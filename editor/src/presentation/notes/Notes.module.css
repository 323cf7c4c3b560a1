.notes {
  flex: none;
  max-height: 45%;
  padding: var(--space-md) var(--space-lg);
  overflow-y: auto;
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
  color: var(--color-text);
}

.notes h2 {
  margin: 0 0 var(--space-sm);
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
  font-weight: 600;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

.content [contenteditable='true'] {
  min-height: 84px;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-input);
}

/* The file's fonts and colours are meant for a printed page. They stay in the file. */
.content :is(p, span),
.content p::before {
  color: inherit !important;
  font-family: inherit !important;
  font-size: inherit !important;
  line-height: 1.4 !important;
}
