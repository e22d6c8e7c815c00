// Exports the production entry for iOS and Android, then checks the bundles.
import { spawnSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const REPOSITORY_DIRECTORY = path.resolve(__dirname, '..');
const APP_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'apps/rider-app');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 4_500_000;
/** Matches a path relative to the repository. */
const FORBIDDEN_MODULE_PATTERN = /^dev\/|(^|\/)node_modules\/(react-native-web|@buscue\/dev)\//;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function exportBundles(): void {
  const hasHermesCompiler = !(process.platform === 'linux' && process.arch.startsWith('arm'));
  if (!hasHermesCompiler) {
    console.warn('hermesc has no Linux Arm build: exporting JavaScript with --no-bytecode.');
  }
  const { status, error } = spawnSync(
    'npx',
    [
      'expo',
      'export',
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      '--source-maps',
      // Metro's cache holds inlined EXPO_PUBLIC_ values.
      '--clear',
      ...(hasHermesCompiler ? [] : ['--no-bytecode']),
    ],
    {
      cwd: APP_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
      shell: process.platform === 'win32',
    },
  );
  if (status !== 0) throw error ?? new Error(`expo export exited with status ${status}`);
}

/** Returns the bundle's module paths, relative to the repository. */
function listModules(bundlePath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const modules = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
  // If the path format changed, `FORBIDDEN_MODULE_PATTERN` would match nothing and always pass.
  if (!modules.includes('apps/rider-app/index.ts')) {
    throw new Error(`${bundlePath}.map does not list apps/rider-app/index.ts`);
  }
  return modules;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the bundle's size and returns its violations. */
function checkBundle(platform: Platform, bundlePath: string): string[] {
  const byteCount = statSync(bundlePath).size;
  const modules = listModules(bundlePath);
  console.log(`${platform}: ${formatMegabytes(byteCount)}, ${modules.length} modules`);

  const violations = modules
    .filter((modulePath) => FORBIDDEN_MODULE_PATTERN.test(modulePath))
    .map((modulePath) => `The ${platform} bundle contains the development module ${modulePath}`);
  if (byteCount > MAX_BUNDLE_BYTES) {
    violations.push(`The ${platform} bundle exceeds ${formatMegabytes(MAX_BUNDLE_BYTES)}`);
  }
  return violations;
}

function runBuild(): void {
  exportBundles();
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(OUTPUT_DIRECTORY, 'metadata.json'), 'utf8'),
  );
  const violations = PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)),
  );
  if (violations.length > 0) throw new Error(violations.join('\n'));
}

try {
  runBuild();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
