.header {
  display: flex;
  flex: none;
  align-items: center;
  min-height: 58px;
  padding: 0 var(--space-xs);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.titles {
  flex: 1;
  min-width: 0;
  padding: 0 var(--space-xs);
}

.titles h1 {
  margin: 0;
  overflow: hidden;
  font-size: var(--font-size-header);
  font-weight: 600;
  text-overflow: ellipsis;
  white-space: nowrap;
}

@media (max-width: 359px) {
  .header,
  .titles {
    padding: 0;
  }
}
