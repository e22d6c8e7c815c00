import {
  closeLoopbackServers,
  FAULTS,
  IMMEDIATE_FAULTS,
  respondWithJson,
  STALLING_FAULTS,
  startLoopbackServer,
  type RequestHandler,
} from '../test-support';
import { createTranscriptionClient } from './transcription.api';

const CLIP = { uri: 'file:///cache/clip.m4a', name: 'clip.m4a', type: 'audio/mp4' };

async function startClient(handler: RequestHandler, timeoutMs?: number) {
  const server = await startLoopbackServer(handler);
  const baseUrl = `${server.baseUrl}/speech/`;
  return { server, client: createTranscriptionClient({ baseUrl, model: 'base.en', timeoutMs }) };
}

afterEach(closeLoopbackServers);

describe('transcribe', () => {
  it('posts a multipart form under the base path', async () => {
    const { client, server } = await startClient(respondWithJson({ text: '' }));
    await client.transcribe(CLIP);
    expect(server.requests[0]).toMatchObject({
      method: 'POST',
      url: { pathname: '/speech/v1/audio/transcriptions' },
      headers: { 'content-type': expect.stringMatching(/^multipart\/form-data; boundary=/) },
    });
  });

  it('resolves with the trimmed text', async () => {
    const { client } = await startClient(respondWithJson({ text: ' Bus 720.\n', duration: 1 }));
    await expect(client.transcribe(CLIP)).resolves.toBe('Bus 720.');
  });

  it.each([
    [{ error: 'failed to read audio' }, 'server'],
    [{}, 'malformed'],
    [{ text: 720 }, 'malformed'],
  ])('reports status 200 with %j as %s', async (body, kind) => {
    const { client } = await startClient(respondWithJson(body));
    await expect(client.transcribe(CLIP)).rejects.toMatchObject({ kind });
  });

  it.each(IMMEDIATE_FAULTS)('reports the %s fault as %s', async (fault, kind) => {
    const { client } = await startClient(FAULTS[fault]);
    await expect(client.transcribe(CLIP)).rejects.toMatchObject({ kind });
  });

  it.each(STALLING_FAULTS)('times out on the %s fault', async (fault) => {
    const { client } = await startClient(FAULTS[fault], 40);
    await expect(client.transcribe(CLIP)).rejects.toMatchObject({ kind: 'timeout' });
  });

  it("stops when the caller's signal fires", async () => {
    const controller = new AbortController();
    const { client } = await startClient(() => controller.abort());
    await expect(client.transcribe(CLIP, { signal: controller.signal })).rejects.toMatchObject({
      kind: 'aborted',
    });
  });
});
