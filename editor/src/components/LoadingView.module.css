.skeleton {
  display: grid;
  gap: var(--space-lg);
  padding: var(--space-xl);
  animation: pulse 900ms ease-in-out infinite alternate;
}

.skeleton > div {
  height: 16px;
  border-radius: 8px;
  background: var(--color-border);
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
