.page {
  display: flex;
  flex-direction: column;
  height: 100%;
  overflow-y: auto;
}

.message {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  max-width: 400px;
  margin: auto;
  padding: var(--space-lg) var(--space-xl);
  text-align: center;
}

.message h2 {
  margin: 0;
  font-size: var(--font-size-header);
  font-weight: 600;
}

.message p {
  margin: 0;
  color: var(--color-secondary-text);
  line-height: 1.4;
}

.icon {
  display: grid;
  padding: var(--space-lg);
  border-radius: 50%;
  background: color-mix(in srgb, currentColor 13%, transparent);
  color: var(--color-warning);
}
