import { selectGoalReward } from '@porchlight/common/chores';
import { rewardDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Icon from '../../../components/Icon.js';
import PressableArea from '../../../components/PressableArea.js';
import Typography from '../../../components/Typography.js';
import { useCollection } from '../../../hooks/useCollection.js';
import { useOpenRoute } from '../../../hooks/useOpenRoute.js';
import { useSpace } from '../../../hooks/useSpace.js';
import { SIZES, SPACING } from '../../../theme/index.js';

/** The last line of ScoreCard: the reward that `points` cover or come closest to. It opens Rewards. */
export default function RewardGoal({ points }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const reward = selectGoalReward(useCollection(useSpace().spaceId, rewardDefinition).documents, points);
  if (!reward) return null;
  const { title, cost, iconName } = reward;
  return (
    <PressableArea onPress={() => openRoute('RewardList')} style={styles.row}>
      <Icon name={iconName} size={24} tone="lampGlow" />
      <Typography variant="bodyStrong" tone="onFill" numberOfLines={3} style={styles.text}>
        {points >= cost ? t('childHome.goalReached', { title }) : t('childHome.goal', { title, count: cost - points })}
      </Typography>
      <Icon name="chevron-forward" size={18} tone="onFill" />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginVertical: -SPACING.sm,
  },
  text: { flex: 1, paddingVertical: SPACING.xs },
});
