.spreadRow {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: space-between;
}

.chipRow {
  display: flex;
  gap: var(--space-sm);
  margin-bottom: var(--space-sm);
}
