import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface RecordedRequest {
  method: string;
  url: URL;
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export type RequestHandler = (request: RecordedRequest, response: ServerResponse) => void;

export interface LoopbackServer {
  /** Without a trailing slash. */
  baseUrl: string;
  /** In order of receipt. */
  requests: RecordedRequest[];
  close(): Promise<void>;
}

const openServers = new Set<LoopbackServer>();

/** Starts an HTTP server on a free loopback port. `handler` runs once a request's body is read. */
export async function startLoopbackServer(handler: RequestHandler): Promise<LoopbackServer> {
  const requests: RecordedRequest[] = [];
  const httpServer = createServer((incoming, response) => {
    const chunks: Buffer[] = [];
    incoming.on('data', (chunk: Buffer) => chunks.push(chunk));
    incoming.on('end', () => {
      const request = {
        method: incoming.method ?? '',
        url: new URL(`http://127.0.0.1${incoming.url}`),
        headers: incoming.headers,
        body: Buffer.concat(chunks),
      };
      requests.push(request);
      handler(request, response);
    });
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  const server: LoopbackServer = {
    baseUrl: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    requests,
    async close() {
      if (!openServers.delete(server)) return;
      httpServer.close();
      httpServer.closeAllConnections();
      await once(httpServer, 'close');
    },
  };
  openServers.add(server);
  return server;
}

/** Closes every server that is still open. Pass it to `afterEach`. */
export async function closeLoopbackServers(): Promise<void> {
  await Promise.all([...openServers].map((server) => server.close()));
}

export function respondWithText(
  body: string,
  status = 200,
  headers: Record<string, string> = {},
): RequestHandler {
  return (_request, response) => {
    response.writeHead(status, { 'Content-Type': 'application/json', ...headers }).end(body);
  };
}

export function respondWithJson(body: unknown, status = 200): RequestHandler {
  return respondWithText(JSON.stringify(body), status);
}
