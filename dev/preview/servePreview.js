import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { LOOPBACK_HOST } from '../emulators.js';
import { getPreviewDirectory } from './exportPreview.js';

/** Serves the export for basePort on a free port. Returns { url, stop }; url selects those emulators. */
export async function servePreview(basePort) {
  const server = createServer(sirv(getPreviewDirectory(basePort))).listen(0, LOOPBACK_HOST);
  await once(server, 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}/?emulatorBasePort=${basePort}`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
