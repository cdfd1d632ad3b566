// Usage: node dev/scripts/runWithEmulators.js COMMAND [ARGUMENT...]
// Runs the command against empty emulators on free ports, so that it can run beside `npm run dev`.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { LOOPBACK_HOST } from '../project.js';
import { ROOT_DIRECTORY } from './environment.js';
import { DEV_CONFIG_PATH, readFirebaseConfig, startEmulators } from './startEmulators.js';

// Below the ephemeral range, where an outgoing connection could take a port before its emulator binds it.
const firstPort = 12_000 + (process.pid % 1000) * 20;
const findFreePort = () => getPort({ host: LOOPBACK_HOST, port: portNumbers(firstPort, firstPort + 500) });

const config = readFirebaseConfig(DEV_CONFIG_PATH);
config.functions.source = process.env.PORCHLIGHT_FUNCTIONS_SOURCE ?? config.functions.source;
for (const emulator of Object.values(config.emulators)) {
  for (const key of ['port', 'websocketPort'].filter((name) => emulator[name])) emulator[key] = await findFreePort();
}

// The CLI resolves paths against its config's directory, and finds other instances through the temporary directory.
const configPath = join(ROOT_DIRECTORY, `.firebase-test-${process.pid}.json`);
const temporaryDirectory = mkdtempSync(join(tmpdir(), 'porchlight-'));
writeFileSync(configPath, JSON.stringify(config));
process.on('exit', () =>
  [configPath, temporaryDirectory].forEach((path) => rmSync(path, { recursive: true, force: true })),
);

process.env.PORCHLIGHT_APP_URL = `http://${LOOPBACK_HOST}:${await findFreePort()}/`;
const emulators = await startEmulators({
  configPath,
  smtpPort: await findFreePort(),
  inboxPort: await findFreePort(),
  environment: { TMPDIR: temporaryDirectory },
});
let child;
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP'])
  process.on(signal, () => (child ? child.kill('SIGINT') : emulators.stop()));

let exitCode = 1;
try {
  await emulators.ready;
  const [command, ...commandArguments] = process.argv.slice(2);
  child = spawn(command, commandArguments, { stdio: 'inherit' });
  [exitCode] = await once(child, 'exit');
} catch (error) {
  console.error(error.message);
}
await emulators.stop();
process.exit(exitCode ?? 1);
