.row,
.replaceRow {
  display: flex;
  align-items: center;
  max-width: 720px;
  margin: 0 auto;
  padding: 0 6px 0 var(--space-lg);
}

.replaceRow {
  gap: 6px;
  margin-top: 6px;
  padding-right: var(--space-md);
}

.context {
  border-bottom: 1px solid var(--color-border);
  background: var(--color-background);
}

.contextLabel {
  flex: 1;
  min-width: 0;
  padding: var(--space-xs) var(--space-sm);
  color: var(--color-secondary-text);
  font-size: var(--font-size-badge);
}

.contextLabel strong {
  display: block;
  overflow: hidden;
  color: var(--color-text);
  font-size: 14px;
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.search {
  padding: var(--space-sm) 0;
}

.field {
  display: flex;
  flex: 1;
  align-items: center;
  gap: var(--space-xs);
  min-width: 0;
  padding: 0 var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-input);
}

.field:focus-within {
  outline: 2px solid var(--color-accent);
  outline-offset: -2px;
}

.field input {
  flex: 1;
  min-width: 0;
  height: var(--size-touch-target);
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  text-overflow: ellipsis;
}

.field output {
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
  white-space: nowrap;
}

.labelledRow {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: var(--size-tile);
}

.statistics {
  margin: 0;
}

.statistics div + div {
  border-top: 1px solid var(--color-border);
}

.statistics dd {
  margin-left: var(--space-lg);
  font-weight: 600;
}

.tabletOnly {
  display: none;
}

@media (min-width: 700px) {
  .tabletOnly {
    display: contents;
  }
}
