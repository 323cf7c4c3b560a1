.pages {
  display: grid;
  gap: 8px;
}

.page {
  position: relative;
  aspect-ratio: var(--default-aspect-ratio);
  background: white;
}

.page canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
