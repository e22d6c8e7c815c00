import { ServiceError, type AudioClip, type SpeechToText } from '@buscue/types';

import { requestJson } from '../http';
import { transcriptionResponseSchema } from './transcription.schema';

const DEFAULT_TIMEOUT_MS = 10_000;

export interface TranscriptionOptions {
  /** The part of the URL before `/v1/audio/transcriptions`. */
  baseUrl: string;
  model: string;
  timeoutMs?: number;
}

/** React Native's FormData also takes a file reference, which its XHR reads from disk natively. */
type NativeFormData = FormData & { append(name: string, file: AudioClip): void };

function buildForm(clip: AudioClip, model: string): FormData {
  const form = new FormData() as NativeFormData;
  form.append('file', clip);
  form.append('model', model);
  form.append('language', 'en');
  form.append('response_format', 'json');
  form.append('temperature', '0');
  return form;
}

export function createTranscriptionClient({
  baseUrl,
  model,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: TranscriptionOptions): SpeechToText {
  const url = `${baseUrl.replace(/\/+$/, '')}/v1/audio/transcriptions`;

  return {
    async transcribe(clip, options) {
      // No Content-Type is set: the native client adds it together with the boundary.
      const { text, error } = await requestJson(
        { method: 'POST', url, data: buildForm(clip, model), timeoutMs, signal: options?.signal },
        transcriptionResponseSchema,
      );
      if (text !== undefined) return text.trim();
      throw error
        ? new ServiceError('server', 'The transcription server reported an error with status 200.')
        : new ServiceError('malformed', 'The response has no value at text.');
    },
  };
}
