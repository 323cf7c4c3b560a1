.toolbar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  max-width: 720px;
  margin: 0 auto;
  padding: 6px;
  overflow-x: auto;
  scrollbar-width: none;
}
