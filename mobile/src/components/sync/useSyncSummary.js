import { useTranslation } from 'react-i18next';
import { useServices } from '../../hooks/useRuntime.js';
import { useSyncStatus } from '../../hooks/useSession.js';
import { useUnsentCount } from '../../hooks/useUnsentCount.js';
import { describeErrorCode } from '../../i18n/describeErrors.js';
import { formatInstant } from '../../i18n/formatDates.js';

/** Returns the number of unsent edits and, while offline, the last sync time, as one line of text. */
export function useSyncDetails() {
  const { t } = useTranslation();
  const { clock, getLocaleSettings } = useServices();
  const { connectionStatus, lastOnlineAt } = useSyncStatus((status) => status);
  const unsentCount = useUnsentCount();
  const details = unsentCount > 0 ? [t('sync.unsentCount', { count: unsentCount })] : [];
  if (connectionStatus !== 'online' && lastOnlineAt) {
    details.push(
      t('sync.lastSynced', {
        time: formatInstant(lastOnlineAt, { now: clock.now(), timeZone: getLocaleSettings().timeZone }),
      }),
    );
  }
  return details.join(' · ');
}

/** Returns `{ id, message, typedText }` for each rejection and storage error that the user has not dismissed. */
export function useSyncProblems() {
  const { t } = useTranslation();
  const rejections = useSyncStatus((status) => status.rejections);
  const storageErrorCode = useSyncStatus((status) => status.storageErrorCode);
  const storageProblems = storageErrorCode ? [{ id: storageErrorCode, errorCode: storageErrorCode }] : [];
  return [...rejections, ...storageProblems].map(({ id, label, typedText, ...error }) => {
    const reason = describeErrorCode(error);
    return { id, typedText, message: label ? t('sync.rejectedItem', { label, reason }) : reason };
  });
}
