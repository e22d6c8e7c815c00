import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.ttf': 'font/ttf',
};

export interface StaticServer {
  /** Has no trailing slash. */
  url: string;
  close(): Promise<void>;
}

/** Serves the files of `directory` on a free loopback port. */
export async function serveDirectory(directory: string): Promise<StaticServer> {
  const server = createServer(async (request, response) => {
    try {
      const { pathname } = new URL(request.url ?? '/', 'http://127.0.0.1');
      // Normalising an absolute path removes every `..`, so the file stays inside `directory`.
      const filePath = path.posix.normalize(decodeURIComponent(pathname));
      const fileName = filePath === '/' ? 'index.html' : filePath;
      const body = await readFile(path.join(directory, fileName));
      response.writeHead(200, {
        'Content-Type': CONTENT_TYPES[path.extname(fileName)] ?? 'application/octet-stream',
        'Cache-Control': 'max-age=3600',
      });
      response.end(body);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
