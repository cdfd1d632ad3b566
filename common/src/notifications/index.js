import { DAY_MS } from '../limits/index.js';

export const NOTIFICATION_RETENTION_MS = 30 * DAY_MS;

/** The modules that send notifications, and so have preferences. In display order. */
export const NOTIFYING_MODULE_IDS = ['calendar', 'chat', 'chores', 'rewards', 'map', 'polls'];

export const INBOX_LINK_PATH = 'notifications';

const TIME_PARAM_PATTERN = /^(.+)(At|Date)$/;

/**
 * Formats each param whose name ends in `At` (epoch milliseconds) or `Date` (`YYYY-MM-DD`). The text is also returned
 * under the name without that suffix, so that one `{{start}}` placeholder serves both startAt and startDate.
 */
export function formatNotificationParams(params, { formatInstant, formatDate }) {
  const values = { ...params };
  for (const [name, value] of Object.entries(params)) {
    const [, baseName, suffix] = name.match(TIME_PARAM_PATTERN) ?? [];
    if (!suffix || value === null) continue;
    values[name] = suffix === 'At' ? formatInstant(value) : formatDate(value);
    values[baseName] ??= values[name];
  }
  return values;
}
