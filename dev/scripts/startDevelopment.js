import { once } from 'node:events';
import { existsSync, mkdirSync, utimesSync, watch } from 'node:fs';
import { createServer } from 'node:net';
import { dirname, join } from 'node:path';
import { MINUTE_MS } from '@porchlight/common/limits';
import { LOOPBACK_HOST } from '../project.js';
import { seedFamily, TEST_LOGINS } from '../seed/seedFamily.js';
import { createBackendDriver, TEST_PASSWORD } from '../server/createBackendDriver.js';
import { copyPublicAssets } from './copyPublicAssets.js';
import { DEV_DIRECTORY, exitWithMessage, ROOT_DIRECTORY } from './environment.js';
import { spawnExpo } from './spawnExpo.js';
import { DEV_CONFIG_PATH, readFirebaseConfig, startEmulators } from './startEmulators.js';

const PORTS = { app: 8081, smtp: 1025, inbox: 1080 };
const APP_URL = `http://${LOOPBACK_HOST}:${PORTS.app}/`;
const DATA_DIRECTORY = join(DEV_DIRECTORY, '.data/emulators');

async function checkPortIsFree([serviceName, port]) {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening').catch(() =>
    exitWithMessage(`Port ${port} (${serviceName}) is busy. Stop the program that uses it.`),
  );
  await once(server.close(), 'close');
}

function listEmulatorPorts() {
  return Object.entries(readFirebaseConfig(DEV_CONFIG_PATH).emulators).flatMap(([name, { port, websocketPort }]) =>
    [port, websocketPort].filter(Boolean).map((portNumber) => [`${name} emulator`, portNumber]),
  );
}

/** The emulator fires no schedule. */
async function runScheduledJobs(backend) {
  for (const [name, { __endpoint: endpoint }] of Object.entries(backend.functions)) {
    if (endpoint.scheduleTrigger)
      await backend.runJob(name).catch((error) => console.error(`Job ${name} failed:`, error));
  }
  setTimeout(runScheduledJobs, MINUTE_MS, backend);
}

/** The emulator watches only dev/functions. */
function reloadFunctionsOnChange() {
  const touchEntryPoint = () => utimesSync(join(DEV_DIRECTORY, 'functions/index.js'), new Date(), new Date());
  for (const directory of ['backend/src', 'common/src'])
    watch(join(ROOT_DIRECTORY, directory), { recursive: true }, touchEntryPoint);
}

function printSummary() {
  const logins = Object.values(TEST_LOGINS).map(({ email, description }) => `  ${email.padEnd(28)}${description}`);
  console.log(`\nPorchlight  ${APP_URL}\nMail inbox  ${process.env.PORCHLIGHT_INBOX_URL}/\n`);
  console.log(
    `Test logins (password: ${TEST_PASSWORD})\n${logins.join('\n')}\n\nCtrl-C stops everything and keeps the data in dev/.data.\n`,
  );
}

await Promise.all([...Object.entries(PORTS), ...listEmulatorPorts()].map(checkPortIsFree));
console.log('Starting the emulators…');
process.env.PORCHLIGHT_APP_URL = APP_URL;
mkdirSync(dirname(DATA_DIRECTORY), { recursive: true });
const emulators = await startEmulators({
  configPath: DEV_CONFIG_PATH,
  smtpPort: PORTS.smtp,
  inboxPort: PORTS.inbox,
  extraArguments: [
    '--export-on-exit',
    DATA_DIRECTORY,
    ...(existsSync(DATA_DIRECTORY) ? ['--import', DATA_DIRECTORY] : []),
  ],
});

let bundler;
async function stopEverything(exitCode) {
  process.exitCode ??= exitCode;
  bundler?.kill();
  await emulators.stop();
  process.exit();
}
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopEverything(0));

try {
  await copyPublicAssets();
  bundler = spawnExpo(['start', '--web', '--localhost', '--port', PORTS.app], {
    cwd: DEV_DIRECTORY,
    environment: { BROWSER: 'none' },
  });
  bundler.on('exit', () => stopEverything(1));
  await emulators.ready;
  emulators.exited.then(() => stopEverything(1));
  const backend = createBackendDriver();
  if ((await backend.auth.listUsers(1)).users.length === 0) await seedFamily(backend);
  await runScheduledJobs(backend);
  reloadFunctionsOnChange();
  printSummary();
} catch (error) {
  console.error(error);
  await stopEverything(1);
}
