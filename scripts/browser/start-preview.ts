import { exportPreview } from './export-preview';
import { serveDirectory, type StaticServer } from './serve-directory';

/** Exports the dev app with the environment `settings` and serves it. `close` deletes the export. */
export async function startPreview(settings?: Record<string, string>): Promise<StaticServer> {
  const { directory, remove } = await exportPreview(settings);
  const server = await serveDirectory(directory);
  return { url: server.url, close: () => server.close().then(remove) };
}
