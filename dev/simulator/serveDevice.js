import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { getResponseDelayMs } from './getResponseDelayMs';

export const LOOPBACK_IP = '127.0.0.1';

/** The browser preview has another origin. A text/plain POST needs no preflight request. */
const CORS_HEADERS = { 'access-control-allow-origin': '*' };

/** Serves `device` on a real loopback socket, in Node only. Port 0 picks a free port. */
export async function serveDevice(device, port = 0) {
  async function handleRequest(request, response) {
    const requestBody = await text(request);
    if (device.getMode() === 'unreachable') {
      response.destroy();
      return;
    }
    const { status, headers, body } = device.handleHttpRequest({
      method: request.method,
      path: request.url,
      body: requestBody,
    });
    const timer = setTimeout(() => {
      response.writeHead(status, { ...headers, ...CORS_HEADERS }).end(body);
    }, getResponseDelayMs(device));
    response.on('close', () => clearTimeout(timer));
  }

  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error) => response.destroy(error));
  });
  await once(server.listen(port, LOOPBACK_IP), 'listening');

  async function stopServer() {
    server.close().closeAllConnections();
    await once(server, 'close');
  }

  return { port: server.address().port, stopServer };
}
