.outline-frame,
.outline-frame > .leaflet-container {
  position: absolute;
  inset: 0;
  z-index: 0;
  background: var(--sea);
}

/* Tiles overlap by a pixel, which hides their seams between whole zoom levels. */
.outline-tile canvas {
  width: 257px;
  height: 257px;
}

.outline-marker svg {
  display: block;
}

.outline-marker span {
  position: absolute;
  top: 50%;
  left: 50%;
  transform: translate(-50%, -50%);
  white-space: nowrap;
  font:
    700 11px/14px Roboto_700Bold,
    Roboto,
    system-ui,
    sans-serif;
  font-synthesis: none;
  color: var(--text);
  -webkit-text-stroke: 3px var(--land);
  paint-order: stroke fill;
}
