.cell {
  position: absolute;
  box-shadow: inset -1px -1px var(--grid-line);
}

.content {
  position: absolute;
  inset: 0;
  display: flex;
  /* Unlike the fallback `hidden`, `clip` does not make every cell a scroll container. */
  overflow: hidden;
  overflow: clip;
  white-space: pre;
}

/* Covers the grid lines, of which the upper and the left one belong to the neighbours. */
.borders {
  position: absolute;
  inset: -1px 0 0 -1px;
  z-index: 1;
}

.bar {
  position: absolute;
  inset: 3px auto 4px 0;
  border-radius: 0 3px 3px 0;
  opacity: 0.55;
}

.icon {
  position: absolute;
  inset: 0 auto 0 var(--space-xs);
  display: flex;
  align-items: center;
  font-size: 1.2em;
  font-weight: 700;
}

.icon::before {
  content: attr(data-symbol);
}

.note,
.uncomputed {
  position: absolute;
  top: 0;
  width: 9px;
  height: 9px;
}

.note {
  right: 1px;
  background: var(--tint-image);
  clip-path: polygon(0 0, 100% 0, 100% 100%);
}

.uncomputed {
  left: 0;
  background: var(--tint-presentation);
  clip-path: polygon(0 0, 100% 0, 0 100%);
}
