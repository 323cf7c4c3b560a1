.footer {
  padding-top: var(--space-sm);
}

.chips {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: 2px var(--space-lg);
  overflow-x: auto;
  scroll-padding: var(--space-lg);
  scrollbar-width: none;
}

.status {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px var(--space-md);
  max-height: 6em;
  padding: 0 var(--space-lg) var(--space-sm);
  overflow-y: auto;
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
}

.status:empty {
  padding: 0;
}

.status strong {
  color: var(--color-text);
  font-weight: 600;
}

.remark {
  display: flex;
  flex: 1 1 100%;
  gap: 6px;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

.key {
  flex: 1 0 34px;
  height: var(--size-touch-target);
  border-radius: var(--radius-control);
  font-size: 20px;
}

.drawingActions {
  padding-block: 6px;
}

/* A small phone has room for seven tools, and the font panel offers this one too. */
.wideOnly {
  display: none;
}

@media (min-width: 360px) {
  .wideOnly {
    display: contents;
  }
}
