/* A paragraph's pictures and shapes in their original arrangement, below its text. */
.text-document .figure {
  --figure-point: min(var(--image-point), 100cqw / var(--figure-width));
  --figure-start: calc(
    (100cqw - var(--figure-width) * var(--figure-point)) * var(--figure-alignment)
  );

  position: relative;
  container-type: inline-size;
  clear: both;
  isolation: isolate;
}

/* Reserves the space. In the dark theme it is the white paper that the figure was made for. */
.text-document .figure::after {
  content: '';
  display: block;
  width: calc(var(--figure-width) * var(--figure-point));
  height: calc(var(--figure-height) * var(--figure-point));
  margin: 0 auto 0 var(--figure-start);
  background: color-mix(in srgb, transparent, #fff var(--dark-mix, 0%));
}

.text-document .figure > span.figure-item {
  --point: var(--figure-point);
  --column-point: var(--figure-point);
  --dark-mix: 0%;

  position: absolute;
  bottom: calc(var(--figure-bottom) * var(--point));
  left: calc(var(--figure-start) + var(--figure-left) * var(--point));
  z-index: var(--figure-layer);
  display: flex;
  flex-direction: column;
  width: calc(var(--figure-item-width) * var(--point));
  min-width: 0;
  max-width: none;
  height: calc(var(--figure-item-height) * var(--point));
  margin: 0;
  padding: 0;
  border: 0;
  background: none;
  overflow-wrap: normal;
  rotate: calc(var(--figure-rotation) * 1deg);
}

/* The server draws a shape with a margin of 12 points. */
.text-document .figure > .figure-item[data-locked]::before {
  content: '';
  position: absolute;
  inset: calc(-12 * var(--point));
  z-index: -1;
  background: var(--figure-shape) 0 0 / 100% 100%;
  pointer-events: none;
}

.text-document .figure-item[data-locked='frame'] > * {
  padding-inline: calc(5 * var(--point));
  translate: 0 calc(3 * var(--point));
}
