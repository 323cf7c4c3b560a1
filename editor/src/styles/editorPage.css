/* The page itself never scrolls, so the header and the toolbar stay on screen. */
html,
body,
#root {
  height: 100%;
  overflow: hidden;
  overscroll-behavior: none;
}
