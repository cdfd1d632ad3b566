import * as attachments from './attachments/sessionTasks.js';
import { connectivityTask } from './connectivityTask.js';
import * as location from './location/sessionTasks.js';
import * as notifications from './notifications/sessionTasks.js';
import * as profile from './profile/sessionTasks.js';
import * as reminders from './reminders/sessionTasks.js';
import * as widget from './widget/sessionTasks.js';

const exportCleanupTask = { erase: ({ services }) => services.files.eraseExports() };

/**
 * Work that runs for as long as a user is signed in, with or without a mounted UI. A task is `{ start?, erase? }`:
 * `start(session)` returns a function that stops it, and `erase(session)` removes what it keeps outside the app's
 * storage. `erase` runs at sign-out, before the user's token is discarded.
 */
export const SESSION_TASKS = [
  connectivityTask,
  exportCleanupTask,
  ...[attachments, location, notifications, profile, reminders, widget].flatMap(Object.values),
];
