/* Text and tables of a document, in the editor and in previews. */
.text-document,
.text-document .ProseMirror {
  display: flow-root;
  outline: 0;
  overflow-wrap: break-word;
  tab-size: calc(35.4 * var(--column-point));
  white-space: pre-wrap;
}

.text-document .ProseMirror {
  counter-reset: footnote endnote;
  caret-color: var(--color-primary);
}

.text-document :where(p, h1, h2, h3, h4, h5, h6) {
  --indent-left: 0;
  --indent-right: 0;
  --indent-first-line: 0;
  --marker-width: 0;
  --marker-space: calc(var(--marker-width) * var(--point));
  --start-margin: max(var(--min-indent), var(--indent-left) * var(--column-point));

  margin-block: calc(var(--space-before, 0) * var(--point))
    calc(var(--space-after, 0) * var(--point));
  margin-inline: calc(var(--start-margin) + var(--marker-space))
    max(var(--min-indent), var(--indent-right) * var(--column-point));
  font: inherit;
  line-height: var(--line-height, 1.2);
  text-indent: calc(
    max(var(--min-indent) - var(--start-margin), var(--indent-first-line) * var(--column-point)) -
      var(--marker-space)
  );
}

.text-document .ProseMirror > :first-child {
  margin-top: 0;
}

.text-document [data-joins-previous] {
  --space-before: 0 !important;
}

.text-document [data-joins-next] {
  --space-after: 0 !important;
}

.text-document [data-box-continues] {
  margin-bottom: 0;
  padding-bottom: calc(var(--space-after, 0) * var(--point)) !important;
  border-bottom: 0 !important;
}

.text-document [data-box-continues] + * {
  margin-top: 0;
  padding-top: calc(var(--space-before, 0) * var(--point)) !important;
  border-top: 0 !important;
}

.text-document [style*='--mark-font-size']:has(> br:only-child) {
  font-size: var(--mark-font-size) !important;
}

.text-document [data-marker]::before {
  content: attr(data-marker);
  display: inline-block;
  min-width: var(--marker-space);
  padding-inline-end: 0.35em;
  color: var(--mark-color);
  font-family: var(--mark-font-family);
  font-size: var(--mark-font-size);
  font-weight: var(--mark-font-weight);
  text-align: start;
  text-indent: 0;
}

.text-document .is-editor-empty:only-child:not([data-marker])::before {
  content: attr(data-placeholder);
  float: left;
  height: 0;
  color: var(--color-secondary-text);
  pointer-events: none;
}

.text-document a[href] {
  color: color-mix(in srgb, #0563c1, var(--color-accent) var(--dark-mix, 0%));
}

.text-document [data-mark='trackedInsertion'] {
  color: var(--color-success);
  text-decoration: underline;
}

.text-document [data-tab-leader] {
  tab-size: max(
    1em,
    var(--tab-position) * var(--column-point) - var(--tab-text-offset) * var(--point) - 2px
  );
}

.text-document [data-tab-leader]:not([data-tab-leader='none']) {
  border-bottom: 1px dotted;
}

.text-document span[data-tab-leader][data-tab-leader='underscore'] {
  border-bottom-style: solid;
}

.text-document [data-node='table'] {
  --min-indent: 0px;
  --table-width: min(100%, var(--width-ratio) * var(--page-text-width) * var(--point));

  clear: both;
  width: var(--table-width);
  overflow: auto hidden;
}

/* Word fits columns to their words, which a substitute font would otherwise break. */
.text-document [data-node='table'][data-can-grow='true'] {
  --table-layout: auto;

  width: min-content;
  min-width: var(--table-width);
  max-width: 100%;
}

.text-document [data-node='table'][data-alignment='center'] {
  margin-inline: auto;
}

.text-document [data-node='table'][data-alignment='right'] {
  margin-left: auto;
}

.text-document table {
  width: 100%;
  border-collapse: collapse;
  table-layout: var(--table-layout);
}

.text-document tr {
  height: calc(var(--row-height) * var(--image-point));
}

.text-document td {
  padding: 1px calc(5.4 * var(--point));
  vertical-align: top;
}

.text-document .selection,
.text-document .selectedCell {
  box-shadow: inset 0 0 0 100vmax rgb(77 171 247 / 30%);
}

.text-document .ProseMirror-search-match {
  background: rgb(255 214 0 / 40%);
}

.text-document .ProseMirror-active-search-match {
  background: #ff9f0a;
  box-shadow: none;
  color: #000;
}
