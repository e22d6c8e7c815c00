import { fork, type ChildProcess } from 'node:child_process';
import path from 'node:path';

import type { WorkerMessage } from './inference-worker';
import { HttpError, type OcrOutput, type OcrRequest } from './protocol';

export interface InferenceProcess {
  /** Runs after every earlier request. Rejects without running if `signal` fires before its turn. */
  runInference(request: OcrRequest, signal: AbortSignal): Promise<OcrOutput>;
  stop(): Promise<void>;
}

function waitForMessage(child: ChildProcess): Promise<WorkerMessage> {
  return new Promise((resolve, reject) => {
    const handleExit = (code: number | null, signal: string | null) => {
      reject(new Error(`The OCR inference process exited with ${signal ?? `code ${code}`}`));
    };
    child.once('exit', handleExit);
    child.once('message', (message: WorkerMessage) => {
      child.off('exit', handleExit);
      resolve(message);
    });
  });
}

/**
 * Loads the model in a child process. WebAssembly inference blocks its thread, and would otherwise
 * stall the health endpoint and the timers of the script that started the server.
 */
export async function startInferenceProcess(): Promise<InferenceProcess> {
  const child = fork(path.join(__dirname, 'inference-worker.ts'), {
    cwd: __dirname,
    execArgv: ['--import', 'tsx'],
  });
  child.on('error', (error) => console.error('OCR inference process error:', error));
  const exited = new Promise((resolve) => child.once('exit', resolve));
  await waitForMessage(child);

  async function sendRequest(request: OcrRequest, signal: AbortSignal): Promise<OcrOutput> {
    signal.throwIfAborted();
    if (!child.connected) throw new Error('The OCR inference process is not running');
    child.send(request);
    const message = await waitForMessage(child);
    if (message.type === 'output') return message.output;
    if (message.type === 'error') throw new HttpError(message.status, message.message);
    throw new Error(`Unexpected message type from the OCR inference process: ${message.type}`);
  }

  let queueTail: Promise<unknown> = Promise.resolve();
  return {
    runInference(request, signal) {
      const output = queueTail.then(() => sendRequest(request, signal));
      queueTail = output.catch(() => undefined);
      return output;
    },
    async stop() {
      child.kill();
      await exited;
    },
  };
}
