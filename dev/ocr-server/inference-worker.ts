import { loadOcrPipeline, type OcrPipeline } from './pipeline';
import { HttpError, type OcrOutput, type OcrRequest } from './protocol';

export type WorkerMessage =
  | { type: 'ready' }
  | { type: 'output'; output: OcrOutput }
  | { type: 'error'; status: number; message: string };

function sendMessage(message: WorkerMessage): void {
  if (process.connected) process.send?.(message);
}

async function runInference(runPipeline: OcrPipeline, request: OcrRequest): Promise<WorkerMessage> {
  try {
    return { type: 'output', output: await runPipeline(request) };
  } catch (error) {
    if (error instanceof HttpError) {
      return { type: 'error', status: error.status, message: error.message };
    }
    console.error('OCR inference failed:', error);
    return { type: 'error', status: 500, message: 'Internal server error' };
  }
}

async function serveRequests(): Promise<void> {
  // The runtime's threads would otherwise keep this process alive after its parent has gone.
  process.on('disconnect', () => process.exit());
  const runPipeline = await loadOcrPipeline();
  process.on('message', async (request: OcrRequest) => {
    sendMessage(await runInference(runPipeline, request));
  });
  sendMessage({ type: 'ready' });
}

void serveRequests();
