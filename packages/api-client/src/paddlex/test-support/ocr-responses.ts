import type { RequestHandler } from '../../test-support';

export type OcrLine = [text: string, left: number, top: number, right: number, bottom: number];

export function buildOcrResponse(lines: OcrLine[], overrides: Record<string, unknown> = {}) {
  const prunedResult = {
    rec_texts: lines.map(([text]) => text),
    rec_scores: lines.map(() => 0.98),
    rec_boxes: lines.map(([, ...box]) => box),
    rec_polys: lines.map(([, left, top, right, bottom]) => [
      [left, top],
      [right, top],
      [right, bottom],
      [left, bottom],
    ]),
    ...overrides,
  };
  return {
    logId: 'log',
    errorCode: 0,
    errorMsg: 'Success',
    result: {
      dataInfo: { width: 720, height: 1280, type: 'image' },
      ocrResults: [{ prunedResult }],
    },
  };
}

/** Answers the first request with `frameHandler`, and every later one with `closeUpHandler`. */
export function respondInOrder(
  frameHandler: RequestHandler,
  closeUpHandler: RequestHandler,
): RequestHandler {
  let requestCount = 0;
  return (request, response) => {
    requestCount += 1;
    (requestCount === 1 ? frameHandler : closeUpHandler)(request, response);
  };
}
