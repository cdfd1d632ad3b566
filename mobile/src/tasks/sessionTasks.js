import * as attachments from './attachments/sessionTasks.js';
import * as chat from './chat/sessionTasks.js';
import { connectivityTask } from './connectivityTask.js';
import * as location from './location/sessionTasks.js';
import * as notifications from './notifications/sessionTasks.js';
import { prefetchTask } from './prefetchTask.js';
import * as profile from './profile/sessionTasks.js';
import * as reminders from './reminders/sessionTasks.js';
import { widgetTask } from './widget/widgetTask.js';

const exportCleanupTask = { erase: ({ services }) => services.files.eraseExports() };

/**
 * Work that runs for as long as a user is signed in, with or without a mounted UI. Each member of a task is optional:
 * - `start(session)` returns a function that stops it.
 * - `refresh(session)` resolves once its output is current. The background task awaits it after synchronizing.
 * - `erase(session, { keepsUnsentEdits })` removes what it keeps outside the app's storage. It runs at sign-out, before
 *   the user's token is discarded. keepsUnsentEdits is true when the session ends because its token expired.
 * - `eraseUnsentData(services)` removes what `erase` kept, once the device holds no user's unsent edits.
 */
export const SESSION_TASKS = [
  connectivityTask,
  exportCleanupTask,
  prefetchTask,
  ...[attachments, chat, location, notifications, profile, reminders].flatMap(Object.values),
  widgetTask,
];
