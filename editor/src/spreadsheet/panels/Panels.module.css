.example {
  display: block;
  padding: var(--space-md);
  border-radius: var(--radius-control);
  background: var(--color-input);
  font-size: 22px;
  font-weight: 600;
  text-align: center;
}

.fields {
  display: grid;
  gap: var(--space-md);
  margin-top: var(--space-md);
}

.fieldPair {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-md);
}

.functionList {
  height: 40vh;
  margin-top: var(--space-sm);
  overflow-y: auto;
}

.emptyList {
  color: var(--color-secondary-text);
  text-align: center;
}

.chartPreview {
  max-width: 400px;
  margin: 0 auto;
}

.iconRow {
  display: grid;
  flex: 1;
  grid-template-columns: repeat(4, auto);
  justify-content: space-between;
}

@media (min-width: 384px) {
  .iconRow {
    grid-template-columns: repeat(8, auto);
  }
}
