/* A slide has its own colours in both colour schemes. */
.slide {
  position: relative;
  color: #000;
  color-scheme: light;
  font-family: Calibri, Carlito, Arial, sans-serif;
  text-align: start;
  /* Hinted glyph widths would wrap lines differently from PowerPoint. */
  text-rendering: geometricPrecision;
  user-select: none;
  -webkit-touch-callout: none;
}

.slide img {
  -webkit-user-drag: none;
}

.fitted {
  position: relative;
  width: 100%;
  overflow: hidden;
  background: #fff;
}

.fitted > div {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

.shape {
  outline: 0;
}

/* PowerPoint shows the fill and outline of an empty placeholder only while editing. */
.shape[data-hides-when-empty='true']:has([data-empty]) {
  display: none;
}

/* Gives lines and other thin shapes an area that a finger can hit. */
.shape::before {
  content: '';
  position: absolute;
  inset: min(0px, 50% - 50px);
}

.textArea {
  position: absolute;
  display: flex;
  flex-direction: column;
}

.textArea[data-anchor='middle'] {
  justify-content: center;
}

.textArea[data-anchor='bottom'] {
  justify-content: flex-end;
}

.textArea:not([data-autofit='resizeShape']) > div {
  min-inline-size: 100%;
}

.textArea:has([data-prompt]) {
  outline: 3px dashed rgb(140 148 164 / 60%);
}

.textArea:not([data-direction='horizontal']),
.table td:not([data-direction='horizontal']) > div {
  writing-mode: vertical-rl;
}

.table td[data-direction='up'] > div {
  rotate: 180deg;
}

.table {
  position: relative;
  width: 100%;
  border-collapse: collapse;
  table-layout: fixed;
}

.table td {
  padding: 0;
}

.table td:focus-within {
  outline: 3px solid var(--color-accent);
  outline-offset: -3px;
}

.container {
  display: grid;
  place-items: center;
  container-type: size;
}

.slide [data-slide-number]::before {
  content: var(--slide-number);
}
