import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

export default defineConfig({
  root: 'web',
  logLevel: 'warn',
  // Without the worklets plugin, animations silently freeze.
  plugins: [rnw({ babel: { plugins: ['react-native-worklets/plugin'] } })],
  build: {
    outDir: '../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { checks: { bundlerTimings: false } },
    license: { fileName: 'licences.md' },
  },
});
