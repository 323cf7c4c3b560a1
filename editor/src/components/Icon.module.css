.icon {
  display: inline-block;
  flex: none;
  background: currentColor;
  mask-size: 100%;
}
