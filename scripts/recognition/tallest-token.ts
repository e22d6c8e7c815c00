import { ServiceError, type BusRecognizer, type RecognitionResult } from '@buscue/types';
import { z } from 'zod';

const prunedResultSchema = z.object({
  rec_texts: z.array(z.string()),
  rec_scores: z.array(z.number()),
  rec_boxes: z.array(z.tuple([z.number(), z.number(), z.number(), z.number()])),
});

const responseSchema = z.object({
  result: z.object({ ocrResults: z.tuple([z.object({ prunedResult: prunedResultSchema })]) }),
});

/** The specification's rule for a route code, with at least one digit. */
const CODE_SHAPE = /^(?=.*\d)[A-Z\d-]{1,6}$/;

export function selectTallestToken(result: z.infer<typeof prunedResultSchema>): RecognitionResult {
  const [tallest] = result.rec_boxes
    .flatMap(([, yMin, , yMax], index) =>
      (result.rec_texts[index] ?? '')
        .toUpperCase()
        .split(/\s+/)
        .filter((token) => CODE_SHAPE.test(token))
        .map((code) => ({ code, confidence: result.rec_scores[index] ?? 0, height: yMax - yMin })),
    )
    .sort((first, second) => second.height - first.height);
  return { code: tallest?.code ?? null, confidence: tallest?.confidence ?? 0 };
}

/** The baseline: one request with the stock detector parameters, and no use of the stop's codes. */
export function createTallestTokenRecognizer(baseUrl: string): BusRecognizer {
  return {
    async recognize(jpegBase64) {
      const response = await fetch(`${baseUrl}/ocr`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ file: jpegBase64, fileType: 1, visualize: false }),
      });
      if (!response.ok) throw new ServiceError('server', `Status ${response.status}.`);
      const { result } = responseSchema.parse(await response.json());
      return selectTallestToken(result.ocrResults[0].prunedResult);
    },
  };
}
