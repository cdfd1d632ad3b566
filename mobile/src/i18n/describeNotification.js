import { formatNotificationParams } from '@porchlight/common/notifications';
import { getLocalDate, getLocalTime } from '@porchlight/common/time';
import { formatDate, formatTime } from './formatDates.js';
import { i18n } from './index.js';

/** Dates are absolute, because a displayed notification is not rewritten when "tomorrow" arrives. */
function createFormatters({ now, timeZone }) {
  const currentYear = getLocalDate(now, timeZone).slice(0, 4);
  const formatAbsoluteDate = (date) => formatDate(date, date.startsWith(currentYear) ? 'short' : 'shortWithYear');
  return {
    formatDate: formatAbsoluteDate,
    formatInstant(instant) {
      const localTime = getLocalTime(instant, timeZone);
      return i18n.t('date.withTime', { date: formatAbsoluteDate(localTime.slice(0, 10)), time: formatTime(localTime) });
    },
  };
}

function getActorName(actorId, { documentsById, isSynced }) {
  return documentsById.get(actorId)?.displayName ?? i18n.t(isSynced ? 'member.former' : 'notifications.unknownActor');
}

/** Returns `{ title, body }` in the reader's language and timeZone. `memberships` is the view of that collection. */
export function describeNotification({ type, params, actorId }, { memberships, space, now, timeZone }) {
  const options = {
    count: params.count,
    context: params.context,
    replace: {
      ...formatNotificationParams(params, createFormatters({ now, timeZone })),
      actorName: getActorName(actorId, memberships),
      spaceName: space.name,
    },
  };
  const translatePart = (part) => i18n.t([`notification.${type}.${part}`, `notification.unknown.${part}`], options);
  return { title: translatePart('title'), body: translatePart('body') };
}
