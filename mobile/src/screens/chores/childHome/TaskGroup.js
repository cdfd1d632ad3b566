import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Icon from '../../../components/Icon.js';
import Notice from '../../../components/Notice.js';
import Typography from '../../../components/Typography.js';
import { useTextScale } from '../../../hooks/useAppearance.js';
import { useServices } from '../../../hooks/useRuntime.js';
import { SIZES, SPACING } from '../../../theme/index.js';
import StepProgress from '../../routines/StepProgress.js';
import StreakPill from '../../routines/StreakPill.js';
import StarBurst from './StarBurst.js';
import TaskTile from './TaskTile.js';

const MIN_TILE_WIDTH = 106;

/** A routine's steps or the day's chores. Each of `tasks` is `{ id, text, iconName, isDone, points? }`. */
export default function TaskGroup({ title, iconName, tone, streak, tasks, onToggle }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const [celebratedTaskId, setCelebratedTaskId] = useState(null);
  const tileWidth = MIN_TILE_WIDTH * Math.max(1, useTextScale() * fontScale);
  const maxColumnCount = Math.floor((Math.min(width, SIZES.contentWidth) - 2 * SPACING.lg) / tileWidth);
  const columnCount = Math.max(2, Math.min(maxColumnCount, tasks.length));
  const openCount = tasks.filter(({ isDone }) => !isDone).length;

  function handlePress(task) {
    const isLastOpenTask = !task.isDone && openCount === 1;
    onToggle(task);
    if (isLastOpenTask) haptics.playSuccess();
    setCelebratedTaskId(isLastOpenTask ? task.id : null);
  }

  return (
    <View role="group" aria-label={title} style={styles.group}>
      <View style={styles.header}>
        <Icon name={iconName} size={22} tone={tone} />
        <Typography role="heading" aria-level={2} variant="heading" numberOfLines={2} style={styles.title}>
          {title}
        </Typography>
        {streak !== undefined && <StreakPill streak={streak} />}
      </View>
      <StepProgress stepCount={tasks.length} doneCount={tasks.length - openCount} />
      <View style={styles.grid}>
        {tasks.map((task) => (
          <View
            key={task.id}
            style={[
              styles.cell,
              { width: `${99.9 / columnCount}%` },
              task.id === celebratedTaskId && styles.raisedCell,
            ]}
          >
            <TaskTile task={task} tone={tone} onPress={() => handlePress(task)} />
            {task.id === celebratedTaskId && <StarBurst onEnd={setCelebratedTaskId} />}
          </View>
        ))}
      </View>
      {openCount === 0 && <Notice tone="success" message={t('childHome.allDone')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs, zIndex: 1 },
  cell: { padding: SPACING.xs },
  raisedCell: { zIndex: 1 },
});
