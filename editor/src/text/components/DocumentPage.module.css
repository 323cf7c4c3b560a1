/*
 * A document's lengths are numbers of points, which these units turn into CSS lengths:
 * --point for text, --image-point for pictures, and --column-point for horizontal positions.
 * A phone enlarges the first and shrinks the last. On a page, all three are equal.
 * Registering them resolves their cqw against the viewport, and not against a figure inside it.
 */
@property --point {
  syntax: '<length>';
  inherits: true;
  initial-value: 1pt;
}

@property --image-point {
  syntax: '<length>';
  inherits: true;
  initial-value: 1pt;
}

@property --column-point {
  syntax: '<length>';
  inherits: true;
  initial-value: 1pt;
}

.viewport {
  --point: calc(1rem / 11);
  --image-point: 1.1px;
  --column-point: 0.75px;
  --min-indent: 0px;
  --table-layout: auto;

  container-type: inline-size;
  flex: 1;
  overflow: hidden auto;
  overscroll-behavior: contain;
  background: var(--color-surface);
}

:root[data-theme='dark'] .viewport {
  --dark-mix: 100%;
}

@media (prefers-color-scheme: dark) {
  :root:not([data-theme='light']) .viewport {
    --dark-mix: 100%;
  }
}

.page {
  --margin-left: 20px;
  --margin-right: 20px;
  --column-point: calc(
    (100cqw - var(--margin-left) - var(--margin-right)) / var(--page-text-width)
  );

  display: flex;
  flex-direction: column;
  min-height: 100%;
  padding: var(--space-xl) var(--margin-right) var(--space-lg) var(--margin-left);
  background: var(--color-surface);
  color: color-mix(in srgb, #1a1a1a, var(--color-text) var(--dark-mix, 0%));
}

.viewport[data-mode='preview'] {
  --point: 1px;
  --image-point: 0.7px;

  overflow: hidden;
}

.remainder {
  flex: 1;
  min-height: 72px;
  cursor: text;
}

.header,
.footer {
  border: 0 dashed var(--color-border);
  opacity: 0.8;
}

.header {
  margin-bottom: var(--space-lg);
  padding-bottom: var(--space-sm);
  border-bottom-width: 1px;
}

.footer {
  margin-top: var(--space-lg);
  padding-top: var(--space-sm);
  border-top-width: 1px;
}

.notes {
  margin: 0;
  padding: var(--space-sm) 0 0;
  border-top: 1px solid var(--color-border);
}

.notes li {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr);
  gap: var(--space-xs);
}

.notes sup {
  font-size: 0.66em;
}

.noteContent {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--space-sm);
}

.noteContent small {
  color: var(--color-secondary-text);
  font-size: var(--font-size-secondary);
}

@media (min-width: 700px) {
  .viewport:not([data-mode='preview']) {
    background: color-mix(in srgb, var(--color-input), var(--color-background) var(--dark-mix, 0%));
  }

  .viewport:not([data-mode='preview']) .page {
    --point: min(1.5px, (100cqw - 2 * var(--space-xl)) / var(--page-width));
    --image-point: var(--point);
    --column-point: var(--point);
    --margin-left: calc(var(--page-margin-left) * var(--point));
    --margin-right: calc(var(--page-margin-right) * var(--point));
    --min-indent: calc(-1 * var(--margin-left));
    --table-layout: fixed;

    width: calc(var(--page-width) * var(--point));
    min-height: calc(var(--page-height) * var(--point));
    margin: var(--space-xl) auto;
    padding-top: calc(var(--page-margin-top) * var(--point));
    padding-bottom: calc(var(--page-margin-bottom) * var(--point));
    box-shadow: 0 1px 4px rgb(0 0 0 / 20%);
  }

  /* The header and the footer reach halfway into the page's margins. */
  .viewport:not([data-mode='preview']) .header {
    margin-top: calc(-0.5 * var(--page-margin-top) * var(--point));
  }

  .viewport:not([data-mode='preview']) .footer {
    margin-bottom: calc(-0.5 * var(--page-margin-bottom) * var(--point));
  }
}
