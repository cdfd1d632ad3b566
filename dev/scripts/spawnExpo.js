import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { OFFLINE_ENVIRONMENT } from './environment.js';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export function spawnExpo(expoArguments, { environment, ...options }) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...OFFLINE_ENVIRONMENT, ...environment },
    ...options,
  });
}

export async function runExpo(expoArguments, options) {
  const [exitCode] = await once(spawnExpo(expoArguments, options), 'exit');
  if (exitCode !== 0) throw new Error(`\`expo ${expoArguments.join(' ')}\` failed with exitCode=${exitCode}`);
}
