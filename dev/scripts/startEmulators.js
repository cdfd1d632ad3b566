import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK_HOST, PROJECT_ID } from '../project.js';
import { startMailServer } from '../server/startMailServer.js';
import { findPrerequisite, OFFLINE_ENVIRONMENT, ROOT_DIRECTORY } from './environment.js';

export const DEV_CONFIG_PATH = join(ROOT_DIRECTORY, 'firebase.dev.json');

const READY_LINE = 'All emulators ready';
const ROUTINE_LINE_PATTERN =
  /Beginning execution|Finished "|verification passed|function initialized|function ignored|installed as a dependency/;

export function readFirebaseConfig(configPath) {
  return JSON.parse(readFileSync(configPath, 'utf8'));
}

/**
 * Starts the mail server and the Auth, Firestore and Functions emulators, and points this process and its children at
 * them. Returns `{ ready, exited, stop }`; `ready` rejects, with the emulators' output, if they fail to start.
 */
export async function startEmulators({ configPath, smtpPort, inboxPort, extraArguments = [], environment = {} }) {
  const firebasePath = findPrerequisite(['firebase'], 'the Firebase CLI (npm install --global firebase-tools@14)');
  findPrerequisite(['java'], 'Java 17 or later, which runs the Firestore emulator');
  const { emulators } = readFirebaseConfig(configPath);
  Object.assign(process.env, OFFLINE_ENVIRONMENT, {
    PORCHLIGHT_EMULATORS: JSON.stringify(emulators),
    PORCHLIGHT_SMTP_PORT: smtpPort,
    PORCHLIGHT_INBOX_URL: `http://${LOOPBACK_HOST}:${inboxPort}`,
  });
  await startMailServer({ smtpPort, inboxPort });

  // Detached, so that Ctrl-C reaches it once, from stop(): a second SIGINT would abort its export and orphan Java.
  const child = spawn(
    firebasePath,
    [
      'emulators:start',
      '--config',
      configPath,
      '--project',
      PROJECT_ID,
      '--only',
      'auth,firestore,functions',
      ...extraArguments,
    ],
    {
      cwd: ROOT_DIRECTORY,
      detached: true,
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...process.env, CI: 'true', FUNCTIONS_DISCOVERY_TIMEOUT: '120', ...environment },
    },
  );
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.firestore.port}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${emulators.auth.port}`,
  });

  const exited = once(child, 'exit');
  const startupLines = [];
  let isReady = false;
  const ready = new Promise((resolve, reject) => {
    const rejectWithOutput = () => reject(new Error(`The emulators did not start:\n${startupLines.join('\n')}`));
    exited.then(rejectWithOutput);
    createInterface(child.stdout).on('line', (line) => {
      if (!isReady) startupLines.push(line);
      else if (/^\S*(⚠|>)/.test(line) && !ROUTINE_LINE_PATTERN.test(line)) console.log(line);
      if (!line.includes(READY_LINE)) return;
      isReady = true;
      if (startupLines.some((startupLine) => startupLine.includes('Failed to load function'))) rejectWithOutput();
      else resolve();
    });
  });

  return {
    ready,
    exited,
    stop() {
      if (!child.killed) child.kill('SIGINT');
      return exited;
    },
  };
}
