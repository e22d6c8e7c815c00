import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const DEV_DIRECTORY = path.resolve(__dirname, '../../dev');

export interface PreviewExport {
  directory: string;
  remove(): Promise<void>;
}

/**
 * Metro keeps its cache in the temporary directory, with EXPO_PUBLIC_ values inlined, so each
 * set of values gets a directory of its own.
 */
async function createCacheDirectory(environment: NodeJS.ProcessEnv): Promise<string> {
  const settings = Object.entries(environment).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const hash = createHash('sha256').update(JSON.stringify(settings.sort())).digest('hex');
  const cacheDirectory = path.join(tmpdir(), `buscue-metro-${hash.slice(0, 12)}`);
  await mkdir(cacheDirectory, { recursive: true });
  return cacheDirectory;
}

/** Exports the dev app for web into a temporary directory. `settings` extends the environment. */
export async function exportPreview(settings: Record<string, string> = {}): Promise<PreviewExport> {
  const environment = { ...process.env, ...settings };
  const cacheDirectory = await createCacheDirectory(environment);
  const directory = await mkdtemp(path.join(tmpdir(), 'buscue-preview-'));
  const remove = () => rm(directory, { recursive: true, force: true });
  try {
    await promisify(execFile)(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'export', '--platform', 'web', '--output-dir', directory],
      {
        cwd: DEV_DIRECTORY,
        env: {
          ...environment,
          NODE_ENV: 'production',
          CI: 'true',
          EXPO_OFFLINE: '1',
          EXPO_NO_TELEMETRY: '1',
          TMPDIR: cacheDirectory,
          TEMP: cacheDirectory,
        },
      },
    );
  } catch (error) {
    await remove();
    throw error;
  }
  return { directory, remove };
}
