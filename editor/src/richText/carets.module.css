.caret {
  position: relative;
  margin: 0 -1px;
  border-left: 2px solid var(--user-color);
  pointer-events: none;
}

.caret::before {
  content: attr(data-caret-name);
  position: absolute;
  bottom: 100%;
  left: -2px;
  z-index: 1;
  padding: 0 5px;
  border-radius: 5px 5px 5px 0;
  background: var(--user-color);
  color: #fff;
  font:
    600 11px/16px Outfit,
    sans-serif;
  text-indent: 0;
  text-transform: none;
  white-space: nowrap;
}
