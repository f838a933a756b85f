@import 'leaflet/dist/leaflet.css';

html,
body,
#map {
  height: 100%;
  margin: 0;
  -webkit-user-select: none;
  user-select: none;
  -webkit-touch-callout: none;
}
#map {
  --grid: #cbd5e1;
  background: #f1f5f9;
  outline: none;
  font: 600 12px system-ui, sans-serif;
}
.dark #map {
  --grid: #334155;
  background: #0f172a;
}
.grid .leaflet-tile {
  box-shadow: inset 1px 1px var(--grid);
}
.dark .tiles {
  filter: invert(1) hue-rotate(180deg) brightness(1.15) contrast(0.85);
}
.leaflet-container img.leaflet-tile {
  mix-blend-mode: normal;
}
.dot {
  position: absolute;
  top: 50%;
  left: 50%;
  width: 16px;
  height: 16px;
  margin: -11px;
  border: 3px solid var(--ring);
  border-radius: 50%;
  background: var(--colour);
  box-shadow: 0 1px 4px #0006;
}
.owner .dot {
  transform: scale(0.75);
}
.heading {
  position: absolute;
  top: 50%;
  left: 50%;
  margin: -22px 0 0 -7px;
  border: 7px solid transparent;
  border-top: 0;
  border-bottom: 11px solid var(--colour);
  transform-origin: 7px 22px;
}
.label {
  position: absolute;
  top: 100%;
  left: 50%;
  max-width: 180px;
  overflow: hidden;
  padding: 3px 8px;
  border-radius: 10px;
  background: #0f172a;
  color: #fff;
  text-overflow: ellipsis;
  white-space: nowrap;
  transform: translateX(-50%);
}
