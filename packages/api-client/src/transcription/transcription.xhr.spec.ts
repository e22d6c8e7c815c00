import { FakeXhr, type FakeNativeFormData } from '../test-support/fake-xhr';
import { createTranscriptionClient } from './transcription.api';

const CLIP = { uri: 'file:///cache/clip.m4a', name: 'clip.m4a', type: 'audio/mp4' };

function sendClip(): Promise<FakeXhr> {
  const client = createTranscriptionClient({ baseUrl: 'http://127.0.0.1', model: 'base.en' });
  return new Promise((resolve) => {
    FakeXhr.onSend = (xhr) => {
      xhr.receiveText('{"text":""}');
      xhr.complete();
      resolve(xhr);
    };
    void client.transcribe(CLIP);
  });
}

describe("transcribe on React Native's XHR", () => {
  it('passes the file reference and the fields to the native client', async () => {
    const form = (await sendClip()).requestBody as FakeNativeFormData;
    expect(Object.fromEntries(form.getParts())).toEqual({
      file: CLIP,
      model: 'base.en',
      language: 'en',
      response_format: 'json',
      temperature: '0',
    });
  });

  it('leaves Content-Type to the native client, because Android rejects a non-multipart one', async () => {
    expect((await sendClip()).requestHeaders).not.toHaveProperty('content-type');
  });
});
