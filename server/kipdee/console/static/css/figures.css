/* The photo viewer, the weekly charts and the QR code. */

.photo-viewport {
  --zoom: 1;
  --rotation: 0deg;
  aspect-ratio: 4 / 3;
  max-height: 70vh;
  width: 100%;
  overflow: auto;
  border-radius: var(--control-radius);
  background: var(--surface-muted);
  cursor: grab;
  user-select: none;
}

.photo-canvas {
  position: relative;
  width: calc(100% * var(--zoom));
  height: calc(100% * var(--zoom));
  overflow: hidden;
  container-type: size;
}

.photo-canvas img {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 100cqw;
  height: 100cqh;
  object-fit: contain;
  translate: -50% -50%;
  rotate: var(--rotation);
}

.photo-canvas img.sideways {
  width: 100cqh;
  height: 100cqw;
}

.chart {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(56px, 1fr));
  row-gap: 16px;
  padding: 0;
  list-style: none;
  text-align: center;
}

.chart svg {
  display: block;
  width: 100%;
  height: 130px;
  margin: 22px 0 6px;
  overflow: visible;
  border-bottom: 1px solid var(--border);
}

.chart text {
  fill: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
  text-anchor: middle;
}

.chart-primary rect {
  fill: var(--primary);
}

.chart-accent rect {
  fill: var(--accent);
}

.qr-code {
  align-self: center;
  width: 200px;
  height: 200px;
}
