import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { startInferenceProcess } from './inference-process';
import { createRequestHandler } from './request-handler';

export interface OcrServerOptions {
  host: string;
  /** 0 selects any free port. */
  port: number;
}

export interface OcrServer {
  url: string;
  close(): Promise<void>;
}

/** Starts a server with PaddleX's OCR protocol. Resolves once the model is loaded. */
export async function startOcrServer({ host, port }: OcrServerOptions): Promise<OcrServer> {
  const inference = await startInferenceProcess();
  const server = createServer(createRequestHandler(inference.runInference));
  try {
    await once(server.listen(port, host), 'listening');
  } catch (error) {
    await inference.stop();
    throw error;
  }

  const urlHost = host.includes(':') ? `[${host}]` : host;
  return {
    url: `http://${urlHost}:${(server.address() as AddressInfo).port}`,
    async close() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await Promise.all([closed, inference.stop()]);
    },
  };
}
