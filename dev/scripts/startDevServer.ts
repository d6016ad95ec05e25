import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { DEV_SERVER_PORT, PREVIEW_PATH } from '../browser/previewUrl';

const extraArguments = process.argv.slice(2);
const { values } = parseArgs({
  args: extraArguments,
  options: { port: { type: 'string', short: 'p' } },
  strict: false,
});
const port = String(values.port ?? DEV_SERVER_PORT);
const previewUrl = `http://localhost:${port}${PREVIEW_PATH}`;

console.log(`Browser preview: ${previewUrl}`);
console.log(`With demo data:  ${previewUrl}?demo\n`);

const server = spawn(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'start', '--offline', '--port', port, ...extraArguments],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_FOLDER: 'dev/public',
      WALKDOWN_ALLOW_INTERNET: '1',
    },
  },
);

for (const signal of ['SIGINT', 'SIGTERM'] as const) {
  process.on(signal, () => server.kill(signal));
}
server.on('exit', (exitCode) => process.exit(exitCode ?? 1));
