import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';

const OUTPUT_DIRECTORY = 'dev/dist';
const CONTENT_TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.wasm': 'application/wasm',
};

async function handleRequest(request, response) {
  const { pathname } = new URL(request.url, 'http://127.0.0.1');
  const filePath = path.join(OUTPUT_DIRECTORY, pathname === '/' ? 'index.html' : pathname);
  try {
    const content = await readFile(filePath);
    response.writeHead(200, {
      'Content-Type': CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream',
    });
    response.end(content);
  } catch {
    response.writeHead(404).end();
  }
}

/** Exports the browser preview and serves it on loopback. Resolves to `{ url, close }`. */
export async function servePreview() {
  const exportArguments = [
    'node_modules/expo/bin/cli',
    'export',
    '--platform=web',
    '--no-minify',
    '--output-dir=dist',
    'dev',
  ];
  await promisify(execFile)(process.execPath, exportArguments, {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  const server = createServer(handleRequest);
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  return { url: `http://127.0.0.1:${server.address().port}/`, close: () => server.close() };
}
