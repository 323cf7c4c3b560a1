.canvas {
  position: relative;
  flex: 1;
  min-height: 0;

  /* Unlike `hidden`, `clip` keeps the browser from scrolling to the caret. */
  overflow: clip;
  touch-action: none;
}

.stage {
  position: absolute;
  top: 50%;
  left: 50%;
  box-shadow: 0 6px 32px rgb(0 0 0 / 20%);
  transform-origin: 0 0;
}

.stage[data-editable='false'] > :first-child {
  overflow: clip;
}

.canvas:not(:active) .stage:has([contenteditable]) {
  transition: transform 160ms ease-out;
}

/* --pixel is the length that takes one pixel on the screen. */
.overlay {
  position: absolute;
  inset: 0;
  pointer-events: none;
}

.selection {
  outline: calc(2 * var(--pixel)) solid var(--color-accent);
}

.name {
  position: absolute;
  right: calc(-2 * var(--pixel));
  bottom: 100%;
  padding: 0 0.5em;
  border-radius: 0.45em 0.45em 0 0;
  color: #fff;
  font-size: calc(11 * var(--pixel));
  font-weight: 600;
  line-height: 1.5;
  white-space: nowrap;
}

.handle {
  --target-shift: calc(17 * var(--pixel));

  position: absolute;
  top: calc(50% + 50% * var(--y));
  left: calc(50% + 50% * var(--x));
  width: calc(12 * var(--pixel));
  aspect-ratio: 1;
  border: calc(2 * var(--pixel)) solid var(--color-accent);
  border-radius: 50%;
  background: #fff;
  translate: -50% -50%;
  cursor: grab;
  pointer-events: auto;
}

/* The touch target lies mostly outside the frame, so that a small shape can still be dragged. */
.handle::before {
  content: '';
  position: absolute;
  inset: calc(-18 * var(--pixel));
  translate: calc(var(--x) * var(--target-shift)) calc(var(--y) * var(--target-shift));
}

.handle[data-handle^='line'] {
  --target-shift: 0px;
}

.handle[data-handle='rotate'] {
  top: calc(-34 * var(--pixel));
  background: var(--color-accent);
}

.handle[data-handle='rotate']::after {
  content: '';
  position: absolute;
  top: 100%;
  left: calc(50% - var(--pixel));
  width: calc(2 * var(--pixel));
  height: calc(25 * var(--pixel));
  background: var(--color-accent);
  pointer-events: none;
}

.verticalGuide,
.horizontalGuide {
  position: absolute;
  background: #ff3b8d;
}

.verticalGuide {
  width: var(--pixel);
  height: 100%;
}

.horizontalGuide {
  width: 100%;
  height: var(--pixel);
}
