/**
 * Returns the address of the run's one export of the dev app. Its query takes `scenario=NAME`, or
 * `ocrUrl=URL` for the demo town with the real camera and that OCR server.
 */
export function getPreviewUrl(): string {
  const url = process.env.BUSCUE_PREVIEW_URL;
  if (!url) throw new Error('BUSCUE_PREVIEW_URL is not set. Run `npm run test:e2e`.');
  return url;
}
