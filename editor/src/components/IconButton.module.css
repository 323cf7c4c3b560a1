.button {
  position: relative;
  display: inline-grid;
  flex: none;
  place-items: center;
  width: var(--size-touch-target);
  height: var(--size-touch-target);
  border-radius: var(--radius-control);
}

.button[aria-pressed='true'] {
  background: color-mix(in srgb, var(--color-primary) 14%, transparent);
  color: var(--color-primary);
}

.indicator {
  position: absolute;
  inset: 30px 10px auto;
  height: 4px;
  box-shadow: 0 0 0 0.5px var(--color-secondary-text);
}
