import { getLocalDate } from '@porchlight/common/time';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Pill from '../../components/Pill.js';
import ProgressBar from '../../components/ProgressBar.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import { requestReward } from '../../store/rewards.js';
import { SIZES, SPACING } from '../../theme/index.js';
import RewardFormSheet from './RewardFormSheet.js';

function DecisionNotice({ redemption: { status, decidedAt }, dayContext: { today, timeZone } }) {
  const { t } = useTranslation();
  const date = formatRelativeDate(getLocalDate(decidedAt, timeZone), today);
  return (
    <Notice
      tone={status === 'approved' ? 'success' : 'information'}
      message={t(`rewards.decision.${status}`, { date })}
    />
  );
}

/** approverName is undefined for the owner, who decides the requests. */
function RewardProgress({ reward, childId, points, redemption, approverName, dayContext }) {
  const { t } = useTranslation();
  const session = useSession();
  const [submitRequest, isRequesting] = useAction(() => requestReward(session, reward, childId));
  const { title, cost } = reward;
  const savedPoints = Math.min(points, cost);
  const isAffordable = points >= cost;

  return (
    <>
      <ProgressBar label={title} value={savedPoints} maxValue={cost} tone={isAffordable ? 'success' : 'accent'} />
      <View style={styles.footer}>
        <Typography variant="chip" tone={isAffordable ? 'success' : 'muted'}>
          {isAffordable ? t('rewards.affordable') : t('rewards.pointsToGo', { count: cost - points })}
        </Typography>
        {redemption?.status === 'requested' ? (
          <View style={styles.status}>
            <Pill
              iconName="hourglass-outline"
              label={approverName ? t('rewards.waitingFor', { name: approverName }) : t('rewards.requested')}
            />
          </View>
        ) : (
          <Button
            variant={isAffordable ? 'primary' : 'secondary'}
            isCompact
            isBusy={isRequesting}
            label={t('rewards.request')}
            aria-label={t('rewards.requestNamed', { title })}
            onPress={submitRequest}
          />
        )}
      </View>
      {Boolean(redemption?.decidedAt) && <DecisionNotice redemption={redemption} dayContext={dayContext} />}
    </>
  );
}

/** Without a childId, as in a space that has no child yet, the card shows no progress. */
function RewardCard({ canEdit, ...progressProps }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const { reward, childId } = progressProps;
  const editButton = (
    <IconButton
      iconName="create-outline"
      size={18}
      tone="muted"
      label={t('chores.editNamed', { label: reward.title })}
      onPress={() => openSheet(RewardFormSheet, { reward })}
    />
  );
  return (
    <Card style={styles.card}>
      <ListRow
        iconName={reward.iconName}
        title={reward.title}
        subtitle={t('chores.pointCount', { count: reward.cost })}
        trailing={canEdit && editButton}
        style={styles.header}
      />
      {childId && <RewardProgress {...progressProps} />}
    </Card>
  );
}

export default memo(RewardCard);

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
  header: { minHeight: 0, paddingVertical: 0 },
  status: { maxWidth: '100%' },
  footer: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
