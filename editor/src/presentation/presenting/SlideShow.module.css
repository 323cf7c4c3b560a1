.dialog {
  width: 100%;
  max-width: none;
  height: 100%;
  max-height: none;
  padding: 0;
  overflow: hidden;
  border: 0;
  outline: 0;
}

/* The show is dark in both colour schemes. */
.show {
  --color-primary: var(--color-accent);
  --color-surface: #1e1e1e;
  --color-border: #333;
  --color-text: #f0f0f0;
  --color-secondary-text: #aaa;

  display: flex;
  flex-direction: column;
  height: 100%;
  background: #000;
  color: var(--color-text);
}

.screen {
  position: relative;
  flex: 1;
  touch-action: none;
}

.page,
.end {
  position: absolute;
  inset: 0;
  display: grid;
}

.page :is([data-shape-id], p):not([data-concealed]) {
  transition: opacity 300ms;
}

.page[inert],
.page [data-concealed] {
  visibility: hidden;
  opacity: 0;
}

.end {
  place-items: center;
  margin: 0 64px;
  text-align: center;
}

/* The controls lie in the black bar that a 16:9 slide leaves: above it, or on a phone beside it. */
.controls {
  position: absolute;
  top: var(--space-sm);
  left: var(--space-sm);
  display: flex;
  align-items: center;
  border-radius: var(--radius-control);
  background: rgb(0 0 0 / 85%);
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
}

@media (min-aspect-ratio: 16/9) {
  .controls {
    left: 0;
    flex-direction: column;
  }
}

/* On a 16:9 screen they cover a corner of the slide. */
.controls:not(:hover, :focus-within) {
  animation: fade-controls 400ms 3s forwards;
}

@keyframes fade-controls {
  to {
    background: transparent;
    opacity: 0.5;
  }
}
