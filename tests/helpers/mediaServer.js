import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

const AUTHORIZATION = 'Bearer test-secret';

/** Starts an in-memory file server on loopback. Returns { baseUrl, authorization, stop }. */
export async function startMediaServer() {
  const filesByUrl = new Map();
  const server = createServer(async (request, response) => {
    const bytes = await buffer(request);
    if (request.headers.authorization !== AUTHORIZATION) return response.writeHead(401).end();
    if (request.method === 'PUT') {
      filesByUrl.set(request.url, { bytes, contentType: request.headers['content-type'] });
      return response.writeHead(201).end();
    }
    const file = filesByUrl.get(request.url);
    if (!file) return response.writeHead(404).end();
    if (request.method === 'GET') return response.setHeader('Content-Type', file.contentType).end(file.bytes);
    filesByUrl.delete(request.url);
    return response.writeHead(204).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${server.address().port}/media`,
    authorization: AUTHORIZATION,
    stop: () => once(server.close(), 'close'),
  };
}
