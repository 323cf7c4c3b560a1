.scroller {
  --grid-line: var(--color-border);
  flex: 1;
  min-height: 0;
  overflow: auto;
  outline: none;
  background: var(--color-surface);
  overscroll-behavior: none;
  overflow-anchor: none;
  touch-action: pan-x pan-y;
  user-select: none;
  -webkit-user-select: none;
  -webkit-touch-callout: none;
}

.scroller[data-mode='preview'] {
  overflow: hidden;
  pointer-events: none;
}

:root[data-theme='dark'] .scroller {
  --dark-mix: 100%;
}

@media (prefers-color-scheme: dark) {
  :root:not([data-theme='light']) .scroller {
    --dark-mix: 100%;
  }
}

.panes {
  display: grid;
  width: max-content;
}

.pane {
  position: relative;
  z-index: 0;
  overflow: hidden;
  background: var(--color-surface);
}

.pane[data-fixed-rows] {
  position: sticky;
  top: 0;
  z-index: 1;
}

.pane[data-fixed-columns] {
  position: sticky;
  left: 0;
  z-index: 1;
}

.pane[data-fixed-rows][data-fixed-columns] {
  z-index: 2;
}

.pane::after {
  content: '';
  position: absolute;
  inset: 0;
  z-index: 8;
  border: 0 solid color-mix(in srgb, var(--color-secondary-text) 55%, var(--color-surface));
  pointer-events: none;
}

.pane[data-fixed-rows]:not([data-fixed-rows='0'])::after {
  border-bottom-width: 2px;
}

.pane[data-fixed-columns]:not([data-fixed-columns='0'])::after {
  border-right-width: 2px;
}

.origin {
  position: absolute;
}

.origin[data-grid-lines='false'] {
  --grid-line: transparent;
}

.header {
  position: absolute;
  z-index: 6;
  display: grid;
  place-items: center;
  background: var(--color-background);
  box-shadow: inset -1px -1px var(--color-border);
  color: var(--color-secondary-text);
  line-height: 0;
}

.scroller:not([data-mode='preview']) .header[data-in-selection='true'] {
  background: color-mix(in srgb, var(--color-accent) 18%, var(--color-background));
  color: var(--color-text);
  font-weight: 600;
}

.scroller:not([data-mode='preview']) .header[aria-selected='true'] {
  z-index: 7;
  background: var(--color-primary);
  color: var(--color-on-primary);
}

.grip {
  position: absolute;
  display: grid;
  place-items: center;
  touch-action: none;
}

.grip::before {
  content: '';
  border: 2px solid var(--color-surface);
  border-radius: 5px;
  background: var(--color-accent);
}

[role='columnheader'] .grip {
  inset: 0 -26px 0 auto;
  width: var(--size-touch-target);
  padding-right: var(--space-sm);
  cursor: col-resize;
}

[role='columnheader'] .grip::before {
  width: 10px;
  height: 24px;
}

[role='rowheader'] .grip {
  inset: auto 0 -26px;
  height: 32px;
  padding-bottom: 20px;
  cursor: row-resize;
}

[role='rowheader'] .grip::before {
  width: 24px;
  height: 10px;
}
