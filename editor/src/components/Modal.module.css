.modal {
  padding: 0;
  border: 0;
  outline: 0;
  background: var(--color-surface);
  color: var(--color-text);
  font-family: Outfit, system-ui, sans-serif;
  overscroll-behavior: contain;
}

.modal::backdrop {
  background: rgb(0 0 0 / 35%);
}

.modal[data-position='bottom'] {
  width: 100%;
  max-width: 560px;
  max-height: 80%;
  margin-bottom: 0;
  border-radius: var(--radius-sheet) var(--radius-sheet) 0 0;
  animation: slide-in 180ms ease-out;
}

.modal[data-position='center'] {
  width: 360px;
  border-radius: var(--radius-sheet);
}

.content {
  padding: var(--space-sm) var(--space-lg) var(--space-lg);
}

.content h2 {
  margin: 0;
  font-size: var(--font-size-header);
  font-weight: 600;
  overflow-wrap: anywhere;
}

@keyframes slide-in {
  from {
    transform: translateY(100%);
  }
}
