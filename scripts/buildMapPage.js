const { readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { buildSync } = require('esbuild');

const MAPS = join(__dirname, '../src/components/maps');

const bundle = entry =>
  buildSync({
    entryPoints: [join(MAPS, 'page', entry)],
    bundle: true,
    minify: true,
    write: false,
    target: ['chrome70', 'safari15'],
    loader: { '.png': 'empty' },
    legalComments: 'inline',
  }).outputFiles[0].text;

/** Bundles the Leaflet page into a module of strings, so that no WebView fetches code. */
function buildMapPage() {
  const file = join(MAPS, 'mapPage.generated.js');
  const text = `export const script = ${JSON.stringify(bundle('main.ts'))};
export const style = ${JSON.stringify(bundle('page.css'))};\n`;
  // An unchanged file is left alone, since a running bundler may be reading it.
  if (readFileSync(file, { encoding: 'utf8', flag: 'a+' }) !== text) {
    writeFileSync(file, text);
  }
}

module.exports = buildMapPage;
