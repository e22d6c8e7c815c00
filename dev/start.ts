// Starts the local OCR server and Metro, and stops both together.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import { startOcrServer } from './ocr-server';
import { SCENARIOS } from './scenarios';

const LOOPBACK_ADDRESS = '127.0.0.1';

const { values: options } = parseArgs({
  options: {
    port: { type: 'string', default: '8081' },
    scenario: { type: 'string', default: '' },
    'list-scenarios': { type: 'boolean', default: false },
    localhost: { type: 'boolean', default: false },
  },
});

/** Returns the address at which a phone on the same network reaches this computer. */
function getLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const lanAddress = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return lanAddress?.address ?? LOOPBACK_ADDRESS;
}

async function runDevServers(): Promise<void> {
  const host = options.localhost ? LOOPBACK_ADDRESS : '0.0.0.0';
  const address = options.localhost ? LOOPBACK_ADDRESS : getLanAddress();
  const ocrServer = await startOcrServer({ host, port: 0 });
  const ocrUrl = ocrServer.url.replace(host, address);

  console.log(`
BusCue demo town
  Browser preview   http://localhost:${options.port}
  Phone             exp://${address}:${options.port} in Expo Go for SDK 57, or a development build
  OCR server        ${ocrUrl}
`);

  const expoArguments = [
    'start',
    '--port',
    options.port,
    options.localhost ? '--localhost' : '--lan',
  ];
  const metro = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      // Skips the version check and the debugger download, which need the internet.
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEMO_OCR_URL: ocrUrl,
      EXPO_PUBLIC_SCENARIO: options.scenario,
    },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));

  const [exitCode] = await once(metro, 'exit');
  await ocrServer.close();
  process.exitCode = exitCode ?? 0;
}

function printScenarios(): void {
  const lines = Object.entries(SCENARIOS).map(
    ([name, { description }]) => `${name.padEnd(28)} ${description}`,
  );
  console.log(lines.join('\n'));
}

if (options['list-scenarios']) {
  printScenarios();
} else if (options.scenario && !(options.scenario in SCENARIOS)) {
  console.error(`Unknown scenario "${options.scenario}". --list-scenarios prints the names.`);
  process.exitCode = 1;
} else {
  void runDevServers();
}
