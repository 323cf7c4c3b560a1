body {
  --content-width: 860px;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  overflow-wrap: anywhere;
}

h1,
p,
pre {
  margin: 0;
}
h1 {
  font-size: 1.25rem;
  font-weight: 600;
}
strong {
  font-weight: 600;
}
p,
small {
  color: var(--color-secondary-text);
}
a {
  color: inherit;
  text-decoration: none;
}
a:active {
  opacity: 0.6;
}
[hidden] {
  display: none !important;
}

.bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  min-height: 64px;
  padding: var(--space-sm) max(var(--space-lg), (100% - var(--content-width)) / 2);
  border-bottom: 1px solid var(--color-border);
  background: var(--color-surface);
}

.brand {
  display: flex;
  flex: none;
  align-items: center;
  gap: var(--space-sm);
  font-size: 1.25rem;
  font-weight: 700;
}

.logo {
  width: 36px;
  height: 36px;
  border-radius: 25%;
  background: url('../../../assets/icon.png') center / cover;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-lg);
  width: min(100% - 2 * var(--space-lg), var(--content-width));
  margin: var(--space-lg) auto;
}

footer,
.breadcrumbs {
  display: flex;
  flex-wrap: wrap;
  column-gap: var(--space-sm);
  color: var(--color-secondary-text);
}

footer {
  justify-content: center;
  column-gap: var(--space-xl);
  font-size: var(--font-size-secondary);
}

:is(footer, .breadcrumbs) a {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--size-touch-target);
}

.breadcrumbs {
  margin-block: calc(-1 * var(--space-md));
}
.breadcrumbs a::after {
  content: '›';
}

.card {
  overflow: clip;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--size-tile);
  padding: 0 var(--space-xl);
  border-radius: var(--radius-control);
  background: var(--color-primary);
  color: var(--color-on-primary);
  font-weight: 600;
}

.button.secondary {
  min-height: var(--size-touch-target);
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-border);
  background: var(--color-surface);
  color: var(--color-primary);
}

.tile,
.icon-button {
  display: grid;
  flex: none;
  place-items: center;
  width: var(--size-tile);
  height: var(--size-tile);
}

.icon-button {
  margin-right: var(--space-sm);
  color: var(--color-secondary-text);
}

.tile {
  --icon-size: 56%;
  border-radius: var(--radius-control);
  background: color-mix(in srgb, var(--tint) 13%, transparent);
  color: var(--tint);
}

.tile:is(.large, [data-icon='folder']) {
  border-radius: 50%;
}
.tile.large {
  --size-tile: 96px;
}

.summary,
.row,
.rows li {
  display: flex;
  align-items: center;
}
.summary {
  flex-wrap: wrap;
  gap: var(--space-md);
}
.summary p,
small {
  font-size: var(--font-size-secondary);
}
.texts {
  display: grid;
  flex: 1;
  gap: 2px;
  min-width: 0;
}

.rows {
  display: grid;
  gap: var(--space-sm);
  margin: 0;
  padding: 0;
}
.row {
  flex: 1;
  gap: var(--space-md);
  padding: var(--space-md);
}

.state {
  display: grid;
  justify-items: center;
  gap: var(--space-md);
  width: min(100%, 420px);
  margin: auto;
  padding: calc(2 * var(--space-lg)) var(--space-xl);
  text-align: center;
}

form {
  display: grid;
  gap: var(--space-sm);
  width: 100%;
  text-align: left;
}
.state .button {
  margin-top: var(--space-sm);
}

input {
  width: 100%;
  min-height: var(--size-tile);
  padding: 0 var(--space-lg);
  border: 1px solid transparent;
  border-radius: var(--radius-control);
  background: var(--color-input);
}

input[aria-invalid] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}
[role='alert'] {
  color: var(--color-error);
  font-size: var(--font-size-secondary);
}

.preview > * {
  display: block;
  max-width: 100%;
  margin-inline: auto;
}
.card :is(img, video) {
  max-height: 80dvh;
}
.preview audio {
  width: calc(100% - 2 * var(--space-lg));
  margin-block: var(--space-xl);
}
.preview iframe {
  width: 100%;
  height: 75dvh;
  border: 0;
}
.preview pre {
  padding: var(--space-lg);
  font-size: 0.875rem;
  line-height: 1.5;
  white-space: pre-wrap;
}
[data-pdf-url] {
  background: var(--color-input);
}
.notice {
  padding: var(--space-xl);
  text-align: center;
}

@media (hover: hover) {
  .rows li:hover {
    border-color: var(--color-accent);
  }
}

@media (max-width: 560px) {
  .summary .button {
    width: 100%;
  }
}
