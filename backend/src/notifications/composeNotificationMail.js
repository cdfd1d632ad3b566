import { formatNotificationParams, INBOX_LINK_PATH } from '@porchlight/common/notifications';
import { getOffsetMs, getTimeZoneAbbreviation } from '@porchlight/common/time';
import { createMailTranslator } from '../mail/createMailTranslator.js';
import { getMemberships } from '../spaces/getMemberships.js';
import { MAIL_TEXTS } from './mailTexts.js';

const MAX_LINES_PER_SPACE = 20;
const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short', timeZone: 'UTC' };

/** Keeps a user's text on one line, so that it cannot imitate a header or another part of the mail. */
const collapseWhitespace = (text) => text.replace(/[\s\p{Cc}]+/gu, ' ');

/** The offset comes from the app's time-zone database, because the runtime's own can be older. */
function createFormatters(locale, timeZone) {
  const timeFormat = new Intl.DateTimeFormat(locale, { ...DATE_OPTIONS, hour: 'numeric', minute: '2-digit' });
  const dateFormat = new Intl.DateTimeFormat(locale, DATE_OPTIONS);
  return {
    formatInstant: (instant) =>
      `${timeFormat.format(instant + getOffsetMs(instant, timeZone))} ${getTimeZoneAbbreviation(instant, timeZone)}`,
    formatDate: (date) => dateFormat.format(Date.parse(date)),
  };
}

/** Returns one line for each distinct text. A repeated text, such as one sender's messages, gets its count. */
function buildLines(t, notifications, { space, memberships }) {
  const formatters = createFormatters(t('locale'), space.timeZone);
  const translateLine = ({ type, moduleId, params, actorId, createdAt }, count) =>
    t([`line.${type}`, `line.module.${moduleId}`, 'line.unknown'], {
      count,
      replace: {
        ...formatNotificationParams({ createdAt: createdAt.toMillis(), ...params }, formatters),
        actorName: memberships.find(({ userId }) => userId === actorId)?.displayName ?? t('formerMember'),
        count,
      },
    });
  const groupsByText = new Map();
  for (const notification of notifications) {
    const text = translateLine(notification, 1);
    groupsByText.set(text, { notification, count: (groupsByText.get(text)?.count ?? 0) + 1 });
  }
  return [...groupsByText.values()].map(({ notification, count }) =>
    collapseWhitespace(translateLine(notification, count)),
  );
}

async function buildSection(firestore, t, notifications) {
  const [{ spaceId }] = notifications;
  const [spaceSnapshot, memberships] = await Promise.all([
    firestore.doc(`spaces/${spaceId}`).get(),
    getMemberships(firestore, spaceId),
  ]);
  const space = spaceSnapshot.data();
  return { spaceName: collapseWhitespace(space.name), lines: buildLines(t, notifications, { space, memberships }) };
}

function formatSection(t, { spaceName, lines }) {
  const omittedCount = lines.length - MAX_LINES_PER_SPACE;
  const shownLines = omittedCount > 0 ? [t('omitted', { count: omittedCount }), ...lines.slice(omittedCount)] : lines;
  return [spaceName, ...shownLines.map((line) => `- ${line}`)].join('\n');
}

/** Resolves to the `{ subject, text }` of a plain-text mail. Times are in each space's time zone. */
export async function composeNotificationMail({ firestore, appLinkUrl }, notifications, language) {
  const t = await createMailTranslator(MAIL_TEXTS, language);
  const sortedNotifications = notifications.toSorted(
    (left, right) => left.createdAt.toMillis() - right.createdAt.toMillis(),
  );
  const sections = await Promise.all(
    [...new Set(sortedNotifications.map(({ spaceId }) => spaceId))].map((spaceId) =>
      buildSection(
        firestore,
        t,
        sortedNotifications.filter((notification) => notification.spaceId === spaceId),
      ),
    ),
  );
  const lines = sections.flatMap((section) => section.lines);
  const footer = t('footer', { link: `${appLinkUrl}#${INBOX_LINK_PATH}` });
  return {
    subject: lines.length === 1 ? lines[0] : t('subject', { count: notifications.length }),
    text: [t('introduction'), ...sections.map((section) => formatSection(t, section)), footer].join('\n\n'),
  };
}
