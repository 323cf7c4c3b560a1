.strip {
  display: flex;
  flex: none;
  background: var(--color-surface);
}

.list {
  display: flex;
  flex-direction: inherit;
  gap: 10px;
  margin: 0;
  padding: var(--space-md) var(--space-xs) var(--space-sm) var(--space-lg);
  overflow: auto hidden;
  list-style: none;
  scroll-padding: var(--space-xl);
  scrollbar-width: none;
}

.item {
  position: relative;
  flex: none;
  width: 94px;
  -webkit-touch-callout: none;
}

.item[data-dragging='true'] {
  z-index: 1;
  filter: drop-shadow(0 4px 8px rgb(0 0 0 / 35%));
}

.thumbnail {
  position: relative;
  display: block;
  width: 100%;
  overflow: hidden;
  border-radius: 6px;
  box-shadow: 0 0 0 1px var(--color-border);
}

.thumbnail[aria-current='true'] {
  box-shadow:
    0 0 0 1px var(--color-surface),
    0 0 0 3px var(--color-primary);
}

.picture[data-hidden='true'] {
  opacity: 0.35;
}

.number {
  position: absolute;
  bottom: 0;
  left: 0;
  display: flex;
  align-items: center;
  gap: 2px;
  padding: 0 5px;
  border-top-right-radius: 6px;
  background: rgb(0 0 0 / 65%);
  color: #fff;
  font-size: 11px;
  font-weight: 600;
  line-height: 16px;
}

.initials {
  position: absolute;
  top: -8px;
  right: -3px;
  display: flex;
  pointer-events: none;
}

.initials span {
  display: grid;
  place-items: center;
  width: 22px;
  height: 22px;
  margin-left: -6px;
  border: 2px solid var(--color-surface);
  border-radius: 50%;
  color: #fff;
  font-size: 11px;
  font-weight: 600;
}

.addButton {
  display: grid;
  flex: none;
  place-items: center;
  min-width: var(--size-touch-target);
  min-height: var(--size-touch-target);
  margin: var(--space-md) var(--space-lg) var(--space-sm) 6px;
  border: 1px dashed var(--color-secondary-text);
  border-radius: 8px;
}

.strip[data-direction='column'] {
  flex-direction: column;
  border-right: 1px solid var(--color-border);
}

.strip[data-direction='column'] .list {
  gap: 14px;
  padding: var(--space-lg) var(--space-lg) var(--space-xs);
  overflow: hidden auto;
}

.strip[data-direction='column'] .item {
  width: 136px;
}

.strip[data-direction='column'] .addButton {
  margin: 10px var(--space-lg);
}
