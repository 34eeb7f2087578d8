/* The layers of the map stand-in. */

.map-container.map-container,
.map-shapes {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  isolation: isolate;
}

/* A native marker is one bitmap: its children receive no touches. */
.map-shapes,
.map-marker * {
  pointer-events: none !important;
}

.map-marker {
  display: flex;
  width: max-content;
}

.map-container canvas {
  outline: none;
}

.map-attribution {
  position: absolute;
  margin: 6px 8px;
  color: #85858d;
  font-size: 10px;
  pointer-events: none;
}
