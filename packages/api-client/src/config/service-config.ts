import * as z from 'zod/mini';

import { baseUrlSchema } from './base-url.schema';

/** The model name of the OpenAI API. whisper.cpp ignores the field. */
const DEFAULT_TRANSCRIPTION_MODEL = 'whisper-1';

export interface ServiceConfig {
  feed: { baseUrl: string; apiKey: string };
  /** Null turns recognition off. */
  ocr: { baseUrl: string } | null;
  /** Null turns voice input off. */
  transcription: { baseUrl: string; model: string } | null;
}

export interface ConfigProblem {
  setting: string;
  /** A whole sentence that names the setting. */
  message: string;
}

export type ServiceConfigResult =
  { status: 'valid'; config: ServiceConfig } | { status: 'invalid'; problems: ConfigProblem[] };

const settingsSchema = z.object({
  EXPO_PUBLIC_FEED_URL: baseUrlSchema,
  EXPO_PUBLIC_FEED_KEY: z.string('is required'),
  EXPO_PUBLIC_OCR_URL: z.optional(baseUrlSchema),
  EXPO_PUBLIC_TRANSCRIPTION_URL: z.optional(baseUrlSchema),
  EXPO_PUBLIC_TRANSCRIPTION_MODEL: z.optional(z.string()),
});

/** Reports every problem at once. A blank setting counts as unset. */
export function parseServiceConfig(
  settings: Record<string, string | undefined>,
): ServiceConfigResult {
  const trimmedSettings = Object.fromEntries(
    Object.entries(settings).map(([setting, value]) => [setting, value?.trim() || undefined]),
  );
  const result = z.safeParse(settingsSchema, trimmedSettings);
  if (!result.success) {
    const problems = result.error.issues.map(({ path, message }) => {
      const setting = String(path[0]);
      return { setting, message: `${setting} ${message}.` };
    });
    return { status: 'invalid', problems };
  }

  const {
    EXPO_PUBLIC_FEED_URL: feedUrl,
    EXPO_PUBLIC_FEED_KEY: apiKey,
    EXPO_PUBLIC_OCR_URL: ocrUrl,
    EXPO_PUBLIC_TRANSCRIPTION_URL: transcriptionUrl,
    EXPO_PUBLIC_TRANSCRIPTION_MODEL: model = DEFAULT_TRANSCRIPTION_MODEL,
  } = result.data;
  return {
    status: 'valid',
    config: {
      feed: { baseUrl: feedUrl, apiKey },
      ocr: ocrUrl ? { baseUrl: ocrUrl } : null,
      transcription: transcriptionUrl ? { baseUrl: transcriptionUrl, model } : null,
    },
  };
}
