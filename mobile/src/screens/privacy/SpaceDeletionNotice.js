import { getLocalDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import { useAction } from '../../hooks/useAction.js';
import { useDeviceTimeZone } from '../../hooks/useClock.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import { cancelSpaceDeletion } from '../../store/privacy.js';
import ExportButton from './ExportButton.js';
import TopicCard from './TopicCard.js';

const NO_BREAK_SPACE = '\u00A0';

export default function SpaceDeletionNotice() {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space, membership } = useSpace();
  const { showToast } = useOverlays();
  const timeZone = useDeviceTimeZone();
  const [handleCancel, isCanceling] = useAction(async () => {
    await cancelSpaceDeletion(session, spaceId);
    showToast(t('spaceDeletion.cancelled'));
  });
  if (!space.purgeAt || membership.isChildProfile) return null;

  const date = formatDate(getLocalDate(space.purgeAt, timeZone)).replaceAll(' ', NO_BREAK_SPACE);
  return (
    <TopicCard
      iconName="hourglass"
      tone="error"
      title={t('spaceDeletion.pendingTitle', { date })}
      text={space.ownerId ? t('spaceDeletion.pendingText') : t('spaceDeletion.pendingTextWithoutOwner')}
    >
      <ExportButton />
      {membership.role === 'owner' && (
        <Button label={t('spaceDeletion.cancel')} isBusy={isCanceling} onPress={handleCancel} />
      )}
    </TopicCard>
  );
}
