import { getLocalTime } from '@porchlight/common/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button.js';
import EmptyState from '../../components/EmptyState.js';
import Notice from '../../components/Notice.js';
import Sheet from '../../components/overlays/Sheet.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useClockValue, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { formatTime } from '../../i18n/formatDates.js';
import { createPairingCode } from '../../store/members.js';
import CodeCard from './CodeCard.js';

function PairingCode({ code, expiresAt }) {
  const { t } = useTranslation();
  const time = formatTime(getLocalTime(expiresAt, useDeviceTimeZone()));
  const isExpired = useClockValue((now) => now >= expiresAt);
  if (isExpired) return <Notice tone="warning" message={t('childProfile.codeExpired')} />;
  return (
    <CodeCard
      testID="pairing-code"
      label={t('auth.pairingCode')}
      code={code}
      explanation={t('childProfile.codeExpiry', { time })}
    />
  );
}

/** `member` is the child profile as it was when the sheet opened. */
export default function PairingSheet({ member }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const [pairing, setPairing] = useState(null);
  const [handleCreate, isCreating] = useAction(async () => setPairing(await createPairingCode(session, member)));
  const isPaired = useMembers(member.spaceId).membersById.get(member.userId)?.pairedAt > (member.pairedAt ?? 0);
  const name = member.displayName;

  return (
    <Sheet title={t('childProfile.pair')}>
      {isPaired ? (
        <EmptyState
          iconName="checkmark-circle"
          tone="success"
          title={t('childProfile.pairedTitle', { name })}
          message={t('childProfile.pairedMessage')}
          actionLabel={t('action.done')}
          onAction={closeSheet}
        />
      ) : (
        <>
          <Typography tone="muted">{t('childProfile.pairSteps', { name })}</Typography>
          {pairing && <PairingCode {...pairing} />}
          <Button
            variant={pairing ? 'secondary' : 'primary'}
            label={pairing ? t('childProfile.renewCode') : t('childProfile.createCode')}
            isBusy={isCreating}
            onPress={handleCreate}
          />
        </>
      )}
    </Sheet>
  );
}
