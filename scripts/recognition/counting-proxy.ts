import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import type { AddressInfo } from 'node:net';

export interface Traffic {
  requestCount: number;
  /** The total size of the request bodies. */
  sentBytes: number;
}

export interface CountingProxy {
  url: string;
  /** Returns the traffic since the previous call. */
  takeTraffic(): Traffic;
  close(): Promise<void>;
}

/** Starts a loopback proxy to `targetUrl`, so that uploads are measured outside the adapter. */
export async function startCountingProxy(targetUrl: string): Promise<CountingProxy> {
  let traffic: Traffic = { requestCount: 0, sentBytes: 0 };
  const server = createServer((request, response) => {
    traffic.requestCount += 1;
    request.on('data', (chunk: Buffer) => (traffic.sentBytes += chunk.length));
    const { method, headers, url: path } = request;
    const upstream = sendRequest(targetUrl, { method, headers, path, agent: false }, (reply) => {
      reply.pipe(response.writeHead(reply.statusCode ?? 502, reply.headers));
    });
    upstream.on('error', () => response.destroy());
    response.on('close', () => upstream.destroy());
    request.pipe(upstream);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    takeTraffic() {
      const taken = traffic;
      traffic = { requestCount: 0, sentBytes: 0 };
      return taken;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
