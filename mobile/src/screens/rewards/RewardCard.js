import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import ProgressBar from '../../components/ProgressBar.js';
import Typography from '../../components/Typography.js';
import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { requestReward } from '../../store/rewards.js';
import { SIZES, SPACING } from '../../theme/index.js';
import RewardFormSheet from './RewardFormSheet.js';

function RewardProgress({ reward, childId, points, isRequested }) {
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
        {isRequested ? (
          <Pill iconName="hourglass-outline" label={t('rewards.requested')} />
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
