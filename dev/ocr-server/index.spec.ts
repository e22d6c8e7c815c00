import { startOcrServer, type OcrServer } from '.';
import { MAX_BODY_BYTES } from './request-handler';
import { drawDigits, IMAGE_SIZE } from './test-support/drawn-images';

let server: OcrServer;
let signImage: string;

beforeAll(async () => {
  server = await startOcrServer({ host: '127.0.0.1', port: 0 });
  signImage = await drawDigits(['7', '2', '0']);
}, 120_000);

afterAll(() => server.close());

async function postOcr(fields: Record<string, unknown> = {}) {
  const response = await fetch(`${server.url}/ocr`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ file: signImage, fileType: 1, ...fields }),
  });
  return { status: response.status, body: await response.json() };
}

async function getPrunedResult(fields: Record<string, unknown> = {}) {
  return (await postOcr(fields)).body.result.ocrResults[0].prunedResult;
}

describe('POST /ocr', () => {
  it('returns the text of a drawn sign with its score, box and polygon', async () => {
    const result = await getPrunedResult();

    expect(result.rec_texts).toEqual(['720']);
    expect(result.rec_scores[0]).toBeGreaterThan(0.9);
    expect(result.rec_polys[0]).toHaveLength(4);
    const [xMin, yMin, xMax, yMax] = result.rec_boxes[0];
    expect([xMin < 90, yMin < 135, xMax > 230, yMax > 185]).toEqual([true, true, true, true]);
  });

  it('returns empty arrays and the image size when there is no text', async () => {
    const { body } = await postOcr({ file: await drawDigits([]) });

    expect(body).toMatchObject({
      errorCode: 0,
      errorMsg: 'Success',
      result: {
        dataInfo: IMAGE_SIZE,
        ocrResults: [{ prunedResult: { rec_texts: [], rec_scores: [], rec_boxes: [] } }],
      },
    });
  });

  it('reads a tall box rotated, as a stock server does', async () => {
    const result = await getPrunedResult({ file: await drawDigits(['7', '2', '0'], 90) });

    expect(result.rec_texts).toEqual(['720']);
  });

  it('drops the boxes below textDetBoxThresh', async () => {
    expect((await getPrunedResult({ textDetBoxThresh: 1 })).rec_texts).toEqual([]);
  });

  it('drops the lines below textRecScoreThresh', async () => {
    expect((await getPrunedResult({ textRecScoreThresh: 1.01 })).rec_texts).toEqual([]);
  });

  it('enlarges the boxes by textDetUnclipRatio', async () => {
    const stock = await getPrunedResult();
    const enlarged = await getPrunedResult({ textDetUnclipRatio: 2.5 });

    expect(enlarged.rec_boxes[0][0]).toBeLessThan(stock.rec_boxes[0][0]);
  });

  it('gives each of two simultaneous requests its own result', async () => {
    const file = await drawDigits(['2', '7']);

    const results = await Promise.all([getPrunedResult(), getPrunedResult({ file })]);

    expect(results.map((result) => result.rec_texts)).toEqual([['720'], ['27']]);
  });

  it.each([
    ['a data URL', { file: 'data:image/jpeg;base64,/9j/' }, 422, 'Invalid input file'],
    ['a file that is not an image', { file: 'bm90IGFuIGltYWdl' }, 422, 'Invalid input file'],
    ['a PDF', { fileType: 0 }, 422, 'Invalid input file'],
    ['a missing fileType', { fileType: undefined }, 422, 'File type cannot be determined'],
    [
      'a missing file',
      { file: undefined },
      422,
      '[{"type":"missing","loc":"body.file","msg":"Field required"}]',
    ],
    [
      'a module that is not loaded',
      { useTextlineOrientation: true },
      500,
      'the input params for model settings are invalid!',
    ],
  ])("rejects %s with PaddleX's error body", async (_name, fields, status, errorMsg) => {
    expect(await postOcr(fields)).toEqual({
      status,
      body: { logId: expect.any(String), errorCode: status, errorMsg },
    });
  });

  it('rejects a URL in place of base64', async () => {
    const { body } = await postOcr({ file: `${server.url}/health` });

    expect(body.errorMsg).toBe('Invalid input file');
  });

  it('rejects a body that is not JSON', async () => {
    const response = await fetch(`${server.url}/ocr`, { method: 'POST', body: '{' });

    expect(response.status).toBe(422);
  });

  it('rejects a body above the size limit', async () => {
    expect((await postOcr({ file: 'A'.repeat(MAX_BODY_BYTES) })).status).toBe(413);
  });
});

describe('startOcrServer', () => {
  it('reports its health', async () => {
    const response = await fetch(`${server.url}/health`);

    expect(await response.json()).toMatchObject({ errorCode: 0, errorMsg: 'Healthy' });
  });

  it('answers 404 for an unknown path', async () => {
    expect((await fetch(`${server.url}/other`)).status).toBe(404);
  });

  it('allows a browser on another origin to post JSON', async () => {
    const { headers } = await fetch(`${server.url}/ocr`, { method: 'OPTIONS' });

    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('access-control-allow-headers')).toBe('Content-Type');
  });

  it('rejects when the port is in use', async () => {
    const port = Number(new URL(server.url).port);

    await expect(startOcrServer({ host: '127.0.0.1', port })).rejects.toMatchObject({
      code: 'EADDRINUSE',
    });
  });
});
