.header {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-right: calc(-1 * var(--space-sm));
  background: var(--color-surface);
}

.sectionLabel {
  margin: var(--space-md) 0 var(--space-xs);
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
  font-weight: 600;
  letter-spacing: 0.4px;
  text-transform: uppercase;
}

.sectionContent {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  column-gap: var(--space-sm);
}
