.layouts {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-md);
  margin: var(--space-xs) 0 0;
  padding: 0;
  list-style: none;
}

.layouts button {
  width: 100%;
  font-size: var(--font-size-secondary);
  overflow-wrap: anywhere;
}

.layoutPicture {
  margin-bottom: 6px;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: 8px;
}

.placeholder {
  border: 8px dashed rgb(140 148 164 / 70%);
  background: rgb(140 148 164 / 14%);
}

.shapes {
  display: grid;
  grid-template-columns: repeat(4, 1fr);
  gap: var(--space-sm);
  margin-top: var(--space-xs);
}

.shapes button {
  display: grid;
  place-items: center;
  height: 64px;
  border-radius: var(--radius-control);
  background: var(--color-input);
}

.shapePreview {
  position: relative;
}

.tableForm {
  display: grid;
  grid-template-columns: 1fr 1fr;
  row-gap: var(--space-xl);
}

.tableForm > button {
  grid-column: 1 / -1;
}
