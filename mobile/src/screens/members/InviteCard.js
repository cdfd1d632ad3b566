import { getLocalDate } from '@porchlight/common/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import RowGroup from '../../components/RowGroup.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import { reissueInvite, revokeInvite } from '../../store/invites.js';
import { SPACING } from '../../theme/index.js';
import { useConfirmedAction } from './useConfirmedAction.js';
import { useShareInvite } from './useShareInvite.js';

const STATUS_TONES = { open: 'blue', used: 'success', expired: 'warning' };

/** memberName is the name of the member who used the invite, while they are in the space. */
function InviteCard({ invite, status, memberName }) {
  const { t } = useTranslation();
  const session = useSession();
  const { space } = useSpace();
  const shareInvite = useShareInvite();
  const { code } = invite;
  const role = t(`role.${invite.role}`);
  const title = invite.label ?? t('invites.unlabeled', { role });
  const date = formatDate(getLocalDate(invite.expiresAt, space.timeZone), 'dayAndMonth');
  const [handleReissue, isReissuing] = useConfirmedAction(
    {
      title: t('invites.reissueTitle'),
      message: t('invites.reissueMessage', { code }),
      confirmLabel: t('invites.reissue'),
      iconName: 'refresh',
      isDestructive: false,
    },
    () => reissueInvite(session, invite),
  );
  const [handleRevoke, isRevoking] = useConfirmedAction(
    {
      title: t('invites.revokeTitle'),
      message: t('invites.revokeMessage', { code }),
      confirmLabel: t('invites.revoke'),
    },
    () => revokeInvite(session, invite),
  );
  const buttonProps = { variant: 'text', isCompact: true, style: styles.button };

  return (
    <RowGroup role="group" aria-label={title} style={styles.card}>
      <ListRow
        title={title}
        subtitle={t(`invites.detail.${status}`, { code, role, date, name: memberName ?? t('member.former') })}
        trailing={<Pill label={t(`invites.status.${status}`)} tone={STATUS_TONES[status]} />}
      />
      <View style={styles.buttonRow}>
        {status === 'open' && (
          <Button
            {...buttonProps}
            iconName="share-outline"
            label={t('action.share')}
            onPress={() => shareInvite(invite)}
          />
        )}
        <Button
          {...buttonProps}
          iconName="refresh"
          label={t('invites.reissue')}
          isBusy={isReissuing}
          onPress={handleReissue}
        />
        {status !== 'used' && (
          <Button
            {...buttonProps}
            variant="mutedText"
            iconName="close"
            label={t('invites.revoke')}
            isBusy={isRevoking}
            onPress={handleRevoke}
          />
        )}
      </View>
    </RowGroup>
  );
}

export default memo(InviteCard);

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, marginBottom: SPACING.md },
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xl },
  button: { gap: SPACING.xs, paddingHorizontal: 0 },
});
