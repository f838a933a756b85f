import { buildSync } from 'esbuild';
import { build } from 'vite';
import buildMapPage from './buildMapPage.js';

buildMapPage();
await build();
buildSync({
  entryPoints: ['cli/demo.ts'],
  outfile: 'dist/demo.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: { js: '#!/usr/bin/env node' },
});
