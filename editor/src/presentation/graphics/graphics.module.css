.graphic {
  position: absolute;
  top: 0;
  left: 0;
  transform-origin: 0 0;
}

/* A browser paints nothing of an SVG element whose height rounds to 0, as a level line's does. */
.graphic svg {
  min-width: 1px;
  min-height: 1px;
}

.placeholder {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  container-type: size;
  overflow: hidden;
  border: 3px dashed #8a8f98;
  border-radius: 12px;
  background: rgb(240 240 240 / 80%);
  color: #555;
  font-family: Outfit, sans-serif;
  text-align: center;
}

.placeholder strong {
  font-size: min(36px, 14cqw, 60cqh);
  font-weight: 600;
}

.detail {
  font-size: 26px;
}

@container (width < 300px) or (height < 160px) {
  .detail {
    display: none;
  }
}
