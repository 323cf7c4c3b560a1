/* Images, checkboxes, breaks and locked content. */
.text-document :where([data-node], [data-locked]) {
  --width: initial;
  --height: initial;
  --label-font: 600 var(--font-size-badge) / 1.5 Outfit, sans-serif;

  text-indent: 0;
}

.text-document .ProseMirror[contenteditable='true'] .ProseMirror-selectednode {
  outline: 2px solid var(--color-accent);
  outline-offset: 1px;
}

.text-document [data-node='image'],
.text-document [data-locked='frame'] {
  display: inline-block;
  width: min(100%, var(--width) * var(--image-point));
  max-width: 100%;
  vertical-align: text-bottom;
}

.text-document [data-node='image'] {
  overflow: hidden;
}

.text-document [data-node='image'] img {
  display: block;
  width: 100%;
  aspect-ratio: var(--width) / var(--height);
  /* Drawings with a transparent background are made for white paper. */
  background: color-mix(in srgb, transparent, #fff var(--dark-mix, 0%));
  transform-origin: top left;
}

.text-document [data-node='image'] img:not([src]) {
  visibility: hidden;
}

/* Several floats in a row would leave the text a gap of a few letters. */
.text-document [data-placement='left']:not([data-locked='chip']) {
  float: left;
  clear: left;
  max-width: 50%;
  margin: 0 var(--space-md) var(--space-xs) 0;
}

.text-document [data-placement='right']:not([data-locked='chip']) {
  float: right;
  clear: right;
  max-width: 50%;
  margin: 0 0 var(--space-xs) var(--space-md);
}

.text-document [data-placement='center']:not([data-locked='chip']) {
  display: block;
  clear: both;
  margin: var(--space-xs) auto;
}

.text-document [data-node='checkbox'] {
  /* The padding enlarges the touch target without moving the text. */
  margin: 0 -8px;
  padding: 8px 10px;
}

.text-document [data-node='checkbox'] input {
  width: 1.1em;
  height: 1.1em;
  margin: 0;
  accent-color: var(--color-primary);
  vertical-align: -0.18em;
}

.text-document [role='separator'] {
  display: flex;
  align-items: center;
  clear: both;
  gap: var(--space-sm);
  padding: var(--space-md) 0;
}

.text-document [role='separator']::after {
  content: '';
  flex: 1;
  border-top: 1px dashed var(--color-secondary-text);
  opacity: 0.5;
}

.text-document :is([role='separator'], [data-locked='chip'], [data-locked='frame'])::before {
  content: attr(aria-label);
  color: var(--color-secondary-text);
  font: var(--label-font);
  text-transform: none;
}

/* Tiptap's style sheet would collapse the tabs and spaces of a preview. */
.text-document .ProseMirror [data-locked] {
  white-space: pre-wrap;
}

.text-document [data-locked='chip'] {
  display: inline-flex;
  margin: 1px;
  padding: 0 var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: 6px;
  background: var(--color-input);
}

.text-document [data-locked='frame'] {
  --min-indent: 0px;

  width: min(100%, var(--width) * var(--point));
  min-width: min(100%, 7em);
  padding: var(--space-xs) var(--space-sm);
  border: 1px solid var(--color-border);
  border-radius: 8px;
  background: var(--color-background);
  color: var(--color-text);
  font-size: var(--default-font-size);
  font-style: normal;
  font-weight: 400;
  text-align: start;
  text-transform: none;
}

/* A frame lacks the fill of its shape, on which white text was readable. */
.text-document [data-locked='frame']:not(.figure-item) [data-mark='color'][data-value='"#FFFFFF"'] {
  color: inherit !important;
}

@media (max-width: 699px) {
  .text-document .ProseMirror [data-placement] {
    clear: both;
  }

  .text-document [data-locked='frame'][data-placement] {
    display: block;
    float: none;
    max-width: 100%;
    margin: var(--space-xs) 0;
  }
}

.text-document [data-locked='frame'][data-kind='chart'] {
  min-height: 96px;
}

/* An inline preview is no paragraph, so it needs no caret position after its last atom. */
.text-document span[data-locked='content'] > .ProseMirror-trailingBreak {
  display: none;
}

.text-document [contenteditable='true'] span[data-kind='field']:not([data-locked] *) {
  border-radius: 3px;
  background: color-mix(in srgb, var(--color-secondary-text) 12%, transparent);
}

.text-document [data-kind='deletion'] {
  color: var(--color-error);
  text-decoration: line-through;
}

.text-document [data-locked='content'][data-kind='equation'] {
  display: inline-flex;
  max-width: 100%;
  padding: 2px;
  overflow: auto hidden;
}

.text-document [data-locked='note'] {
  position: relative;
  color: var(--color-primary);
  cursor: pointer;
}

.text-document [data-locked='note']::before {
  font-size: 0.66em;
  font-weight: 700;
  line-height: 0;
  vertical-align: super;
}

/* Enlarges the touch target. */
.text-document [data-locked='note']::after {
  content: '';
  position: absolute;
  inset: -10px -8px -4px;
}

.text-document [data-kind='footnote']::before {
  content: counter(footnote);
  counter-increment: footnote;
}

.text-document [data-kind='endnote']::before {
  content: counter(endnote, lower-roman);
  counter-increment: endnote;
}

.text-document [data-locked='note'][data-kind='comment']::before {
  content: '';
  display: inline-block;
  width: 1.4em;
  height: 1.4em;
  background: var(--color-warning);
  mask: url('@material-design-icons/svg/filled/comment.svg') center / contain;
  vertical-align: baseline;
}
