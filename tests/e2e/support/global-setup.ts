import type { StaticServer } from '../../../scripts/browser/serve-directory';
import { startPreview } from '../../../scripts/browser/start-preview';

declare global {
  var previewServer: StaticServer | undefined;
}

export default async function startSharedPreview(): Promise<void> {
  globalThis.previewServer = await startPreview();
  process.env.BUSCUE_PREVIEW_URL = globalThis.previewServer.url;
}
