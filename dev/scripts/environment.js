import { join } from 'node:path';
import which from 'which';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const DEV_DIRECTORY = join(ROOT_DIRECTORY, 'dev');
export const WEB_BUILD_DIRECTORY = join(DEV_DIRECTORY, 'dist');

/** Keeps Expo, the Firebase CLI and Google's client libraries off the network. */
export const OFFLINE_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  NO_UPDATE_NOTIFIER: '1',
  METADATA_SERVER_DETECTION: 'none',
};

export function exitWithMessage(message) {
  console.error(message);
  process.exit(1);
}

/** Returns the path of the first of commandNames that is on PATH, or exits and names the prerequisite. */
export function findPrerequisite(commandNames, description) {
  const path = commandNames.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  return path ?? exitWithMessage(`Missing prerequisite: ${description}. \`${commandNames[0]}\` is not on PATH.`);
}
