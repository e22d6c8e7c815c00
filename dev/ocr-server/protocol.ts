import { randomUUID } from 'node:crypto';

import { z } from 'zod';

/** A failure that is sent to the client in PaddleX's error envelope. */
export class HttpError extends Error {
  readonly status: number;

  constructor(status: number, message: string) {
    super(message);
    this.status = status;
  }
}

/** PaddleX treats `null` as an omitted field. */
function withDefault<T>(schema: z.ZodType<T>, stockValue: T) {
  return schema.nullish().transform((value) => value ?? stockValue);
}

/** The detector scales an image down to this long side, in pixels, whatever the request says. */
export const MAX_SIDE_LIMIT = 4000;

const IMAGE_FILE_TYPE = 1;

const ocrRequestSchema = z.object({
  file: z.string(),
  fileType: z.literal([0, IMAGE_FILE_TYPE]).nullish(),
  useDocOrientationClassify: withDefault(z.boolean(), false),
  useDocUnwarping: withDefault(z.boolean(), false),
  useTextlineOrientation: withDefault(z.boolean(), false),
  textDetLimitSideLen: withDefault(z.number().int().positive(), 64),
  textDetLimitType: withDefault(z.enum(['min', 'max']), 'min'),
  textDetThresh: withDefault(z.number(), 0.3),
  textDetBoxThresh: withDefault(z.number(), 0.6),
  textDetUnclipRatio: withDefault(z.number(), 1.5),
  textRecScoreThresh: withDefault(z.number(), 0),
});

export type OcrRequest = z.infer<typeof ocrRequestSchema>;

export interface OcrOutput {
  width: number;
  height: number;
  lines: { text: string; score: number; polygon: [number, number][] }[];
}

function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    const issue = { type: 'json_invalid', loc: 'body', msg: 'JSON decode error' };
    throw new HttpError(422, JSON.stringify([issue]));
  }
}

function formatIssue(issue: z.core.$ZodIssue) {
  const loc = ['body', ...issue.path].join('.');
  return issue.input === undefined
    ? { type: 'missing', loc, msg: 'Field required' }
    : { type: issue.code, loc, msg: issue.message };
}

/** Returns the request with stock defaults filled in, or throws the `HttpError` of a stock server. */
export function parseOcrRequest(body: string): OcrRequest {
  const parsed = ocrRequestSchema.safeParse(parseJson(body), { reportInput: true });
  if (!parsed.success) {
    throw new HttpError(422, JSON.stringify(parsed.error.issues.map(formatIssue)));
  }
  const request = parsed.data;
  if (request.fileType === undefined || request.fileType === null) {
    throw new HttpError(422, 'File type cannot be determined');
  }
  // A stock server also accepts a PDF, and fetches a URL. This one does neither.
  if (request.fileType !== IMAGE_FILE_TYPE || /[^A-Za-z0-9+/=\s]/.test(request.file)) {
    throw new HttpError(422, 'Invalid input file');
  }
  if (
    request.useDocOrientationClassify ||
    request.useDocUnwarping ||
    request.useTextlineOrientation
  ) {
    throw new HttpError(500, 'the input params for model settings are invalid!');
  }
  return request;
}

export function createEnvelope(errorCode: number, errorMsg: string) {
  return { logId: randomUUID(), errorCode, errorMsg };
}

function getBoundingBox(polygon: [number, number][]): number[] {
  const xs = polygon.map(([x]) => x);
  const ys = polygon.map(([, y]) => y);
  return [Math.min(...xs), Math.min(...ys), Math.max(...xs), Math.max(...ys)];
}

export function createOcrResponse(request: OcrRequest, output: OcrOutput) {
  const lines = output.lines.filter((line) => line.score >= request.textRecScoreThresh);
  const prunedResult = {
    model_settings: { use_doc_preprocessor: false, use_textline_orientation: false },
    dt_polys: output.lines.map((line) => line.polygon),
    text_det_params: {
      limit_side_len: request.textDetLimitSideLen,
      limit_type: request.textDetLimitType,
      thresh: request.textDetThresh,
      max_side_limit: MAX_SIDE_LIMIT,
      box_thresh: request.textDetBoxThresh,
      unclip_ratio: request.textDetUnclipRatio,
    },
    text_type: 'general',
    text_rec_score_thresh: request.textRecScoreThresh,
    return_word_box: false,
    rec_texts: lines.map((line) => line.text),
    rec_scores: lines.map((line) => line.score),
    rec_polys: lines.map((line) => line.polygon),
    rec_boxes: lines.map((line) => getBoundingBox(line.polygon)),
  };
  return {
    ...createEnvelope(0, 'Success'),
    result: {
      ocrResults: [{ prunedResult }],
      dataInfo: { width: output.width, height: output.height, type: 'image' },
    },
  };
}
