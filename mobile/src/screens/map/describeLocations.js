import { MINUTE_MS } from '@porchlight/common/limits';
import { isAccurateReading, isInsideZone, isStalePoint } from '@porchlight/common/location';
import { formatInstant } from '../../i18n/formatDates.js';
import { i18n } from '../../i18n/index.js';

const MAX_LISTED_NAMES = 4;

/** Returns "A", "A and B" or "A, B, C and 5 others". `names` must not be empty. */
export function formatNames(names) {
  const shownCount = MAX_LISTED_NAMES - 1;
  const parts =
    names.length > MAX_LISTED_NAMES
      ? [...names.slice(0, shownCount), i18n.t('location.otherMembers', { count: names.length - shownCount })]
      : names;
  if (parts.length === 1) return parts[0];
  return i18n.t('location.nameList', { names: parts.slice(0, -1).join(', '), lastName: parts.at(-1) });
}

function describePointAge(point, { now, timeZone }) {
  if (isStalePoint(point, now))
    return i18n.t('location.lastSeen', { time: formatInstant(point.recordedAt, { now, timeZone }) });
  const minutes = Math.floor((now - point.recordedAt) / MINUTE_MS);
  return minutes < 1 ? i18n.t('location.justNow') : i18n.t('location.minutesAgo', { minutes });
}

/** Names the smallest zone that contains the point. */
function describePointZone(point, zones) {
  if (!isAccurateReading(point)) return i18n.t('location.approximate');
  const [zone] = zones
    .filter((candidate) => isInsideZone(point, candidate))
    .sort((left, right) => left.radiusM - right.radiusM);
  return zone && i18n.t('location.atZone', { zoneName: zone.name });
}

export function describePoint(point, { zones, ...timeContext }) {
  return [describePointZone(point, zones), describePointAge(point, timeContext)].filter(Boolean).join(' · ');
}

/** userId, the reader, comes first, so that a shortened list never hides that the zone watches them. */
export function describeZone({ radiusM, watchedUserIds }, { membersById, userId }) {
  const otherNames = watchedUserIds
    .filter((id) => id !== userId)
    .flatMap((id) => membersById.get(id)?.displayName ?? []);
  const names = watchedUserIds.includes(userId) ? [i18n.t('location.you'), ...otherNames] : otherNames;
  if (names.length === 0) return i18n.t('location.zoneWatchesNobody', { radiusM });
  return i18n.t('location.zoneWatches', { radiusM, names: formatNames(names) });
}
