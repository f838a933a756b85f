import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { createDemoServer } from '../cli/demoServer';

/** Serves the built demo on a free local port. */
export async function serveDemo() {
  const server = createDemoServer(join(__dirname, '../dist/web'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
