.layout,
.content {
  display: flex;
  flex-direction: column;
}

.layout {
  height: 100%;
}

.content {
  position: relative;
  flex: 1;
  min-height: 0;
  isolation: isolate;
}

.footer:not(:empty) {
  flex: none;
  border-top: 1px solid var(--color-border);
  background: var(--color-surface);
}
