.banner {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: 10px var(--space-lg);
  background: color-mix(in srgb, var(--color-warning) 10%, var(--color-surface));
  color: var(--color-warning);
  font-size: 14px;
}

.action {
  min-height: 44px;
  margin: -10px calc(-1 * var(--space-md)) -10px auto;
  padding: 0 var(--space-md);
  font-weight: 700;
}
