import type { MapConfig } from '../../ports/parts';
import { script, style } from './mapPage.generated';

/** The scheme and host of a tile URL as a policy source; {s} stands for any subdomain. */
const hostOf = (url: string) =>
  /^https?:\/\/[\w.:{}-]+/
    .exec(url)?.[0]
    .replace(/\/\/[\w-]*\{s\}[\w-]*/, '//*') ?? '';

/** The whole page. Its policy lets it load images from the tile hosts and nothing else. */
export function pageHtml({ globalTiles, chinaTiles }: MapConfig) {
  const hosts = new Set(
    [globalTiles, chinaTiles].map(t => (t ? hostOf(t.url) : '')),
  );
  const policy = [
    "default-src 'none'",
    "script-src 'unsafe-inline'",
    "style-src 'unsafe-inline'",
    "form-action 'none'",
    "base-uri 'none'",
    `img-src data: ${[...hosts].join(' ')}`,
  ].join('; ');
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Map</title>
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, user-scalable=no">
<style>${style}</style></head><body><div id="map"></div><script>${script}</script></body></html>`;
}
