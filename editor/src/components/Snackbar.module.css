/* Below the header, because the bottom edge holds the toolbar and the formula bar. */
.snackbar {
  position: fixed;
  inset: 68px var(--space-lg) auto;
  z-index: 1000;
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  max-width: 480px;
  margin: 0 auto;
  padding: 0 var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--color-text);
  color: var(--color-surface);
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
  font-size: 14px;
  pointer-events: none;
}

.snackbar span {
  padding: 14px 0;
}

.snackbar button {
  min-height: var(--size-touch-target);
  font-weight: 700;
  pointer-events: auto;
}
