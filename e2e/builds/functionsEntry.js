import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

export const FUNCTIONS_BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'backend/dist');

/** The least that an entry with a callable, a Firestore trigger and a scheduled job loads. */
const BARE_SDK_SCRIPT = `
  require('firebase-functions/https');
  require('firebase-functions/firestore');
  require('firebase-functions/scheduler');
  require('firebase-admin/app').initializeApp();
  require('firebase-admin/firestore').getFirestore();`;

const runCommand = promisify(execFile);

export function buildFunctions() {
  return runCommand('npm', ['run', 'build', '--workspace', 'backend'], { cwd: ROOT_DIRECTORY });
}

/** Runs `script` in a new process, and parses its last expression as JSON. */
export async function evaluateScript(script, { cwd = FUNCTIONS_BUILD_DIRECTORY, environment } = {}) {
  const env = { GCLOUD_PROJECT: 'demo-porchlight', METADATA_SERVER_DETECTION: 'none', ...environment };
  return JSON.parse((await runCommand(process.execPath, ['--print', script], { cwd, env })).stdout);
}

function measureScript(script, options) {
  const result = '{ durationMs: performance.now() - startTime, modulePaths: Object.keys(require.cache) }';
  return evaluateScript(`const startTime = performance.now(); ${script} JSON.stringify(${result})`, options);
}

// Both resolve to `{ durationMs, modulePaths }`.
export const loadFunctionsEntry = (options) => measureScript("require('./index.js');", options);
export const loadBareSdk = () => measureScript(BARE_SDK_SCRIPT);
