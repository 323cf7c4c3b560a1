.text {
  flex: none;
  overflow-wrap: break-word;
  white-space: pre-wrap;
  font-variant-ligatures: none;
}

.text[data-wraps='false'] {
  align-self: center;
  width: max-content;
}

.text [contenteditable] {
  outline: 0;
  cursor: text;
  user-select: text;
}

.text p {
  margin: 0;
}

.text p:not(:first-child) {
  padding-block-start: var(--space-before, 0);
}

.text p:not(:last-child) {
  padding-block-end: var(--space-after, 0);
}

.text p[data-alignment='left'] {
  text-align: left;
}

.text p[data-alignment='center'] {
  text-align: center;
}

.text p[data-alignment='right'] {
  text-align: right;
}

.text p[data-alignment='justify'] {
  text-align: justify;
}

.text p[data-marker]::before {
  content: attr(data-marker);
  display: inline-block;
  min-width: var(--marker-width);
  padding-inline-end: 0.2em;
  background: var(--marker-image, none) left center / 0.7em 0.7em no-repeat;
  color: var(--marker-color);
  font-family: var(--marker-font);
  font-size: var(--marker-size);
  line-height: 1;
  text-align: start;
  text-indent: 0;
  text-transform: none;
}

.text a,
.text a span {
  color: var(--link-color) !important;
  text-decoration: underline;
}

.text [data-prompt] {
  opacity: 0.6;
}
