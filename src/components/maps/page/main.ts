import L from 'leaflet';
import type { TileSource } from '../../../ports/parts';
import type { Scene } from '../scene';
import { createOverlays, toLatLon } from './overlays';
import { watchPresses } from './presses';
import type { FromPage, ToPage } from './protocol';

// Runs inside the WebView or iframe, and knows only what it is sent.

declare global {
  interface Window {
    ReactNativeWebView?: { postMessage(text: string): void };
  }
}

const MAX_ZOOM = 21;
const DEEPEST_TILE_ZOOM = 18;
const TILE_RETRY_MS = 30_000;

function send(message: FromPage) {
  const text = JSON.stringify(message);
  if (window.ReactNativeWebView) {
    window.ReactNativeWebView.postMessage(text);
  } else {
    window.parent.postMessage(text, '*');
  }
}

const map = L.map('map', {
  zoomControl: false,
  attributionControl: false,
  doubleClickZoom: false,
  tapHold: false,
  fadeAnimation: false,
  zoomSnap: 0,
  minZoom: 1,
  maxZoom: MAX_ZOOM,
  center: [0, 0],
  zoom: 1,
});
L.gridLayer({ className: 'grid', tileSize: 64, maxZoom: MAX_ZOOM }).addTo(map);

const draw = createOverlays(map, (index, at) =>
  send({ type: 'handleDropped', index, at }),
);
let scene: Scene | null = null;
let tiles: { url: string; layer: L.TileLayer } | null = null;
let tileRetry = 0;

function showTiles(source: TileSource | null) {
  const url = source?.url;
  if (url === tiles?.url) {
    return;
  }
  tiles?.layer.off('load').remove();
  tiles = null;
  if (source && url) {
    let hasFailed = false;
    const layer = L.tileLayer(url, {
      className: 'tiles',
      maxZoom: MAX_ZOOM,
      maxNativeZoom: source.deepestZoom ?? DEEPEST_TILE_ZOOM,
      referrerPolicy: 'no-referrer',
    })
      .on('loading', () => (hasFailed = false))
      .on('tileerror', () => (hasFailed = true))
      .on('load', () => {
        send({ type: 'tiles', areShown: !hasFailed });
        window.clearTimeout(tileRetry);
        const isBlank = !layer
          .getContainer()
          ?.querySelector('.leaflet-tile-loaded');
        if (isBlank) {
          tileRetry = window.setTimeout(() => layer.redraw(), TILE_RETRY_MS);
        }
      });
    tiles = { url, layer: layer.addTo(map) };
  }
}

window.addEventListener('message', ({ data }: MessageEvent<string>) => {
  const message = JSON.parse(data) as ToPage;
  if (message.type === 'scene') {
    scene = message.scene;
    draw(scene);
  } else if (message.type === 'camera') {
    const { centre, zoom } = message.camera;
    map.invalidateSize({ pan: false, debounceMoveend: true });
    map.setView([centre.lat, centre.lon], zoom, { animate: false });
  } else {
    document.body.classList.toggle('dark', message.isDark);
    showTiles(message.tiles);
  }
});

map.on('moveend', () => {
  if (scene) {
    draw(scene);
    const camera = { centre: toLatLon(map.getCenter()), zoom: map.getZoom() };
    send({ type: 'cameraMoved', camera });
  }
});
watchPresses(map, (type, at) => send({ type, at: toLatLon(at) }));
send({ type: 'loaded' });
