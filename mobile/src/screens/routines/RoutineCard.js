import { findPause } from '@porchlight/common/chores';
import { routineDefinition } from '@porchlight/common/collections';
import { isAdultRole } from '@porchlight/common/spaces';
import { dequal } from 'dequal';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Card from '../../components/Card.js';
import CheckMark from '../../components/CheckMark.js';
import ListRow from '../../components/ListRow.js';
import Notice from '../../components/Notice.js';
import Typography from '../../components/Typography.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import { canWriteDocument } from '../../store/documents.js';
import { SPACING } from '../../theme/index.js';
import { describeWeekdays } from '../chores/describeSchedules.js';
import RoutineFormSheet from './RoutineFormSheet.js';
import { ROUTINE_KINDS } from './routineKinds.js';
import RoutinePauseSheet from './RoutinePauseSheet.js';
import RoutineWeek from './RoutineWeek.js';
import StepProgress from './StepProgress.js';
import StreakPill from './StreakPill.js';
import { useToggleStep } from './useRoutines.js';

function TodaySteps({ routine, today }) {
  const toggleStep = useToggleStep(today);
  const { todaySteps, kind } = routine;
  return (
    <>
      <StepProgress stepCount={todaySteps.length} doneCount={todaySteps.filter(({ isDone }) => isDone).length} />
      <View>
        {todaySteps.map((step) => (
          <ListRow
            key={step.id}
            role="checkbox"
            aria-checked={step.isDone}
            title={step.text}
            titleTone={step.isDone ? 'muted' : 'text'}
            iconName={step.iconName}
            iconTone={step.isDone ? 'muted' : ROUTINE_KINDS[kind].tone}
            trailing={<CheckMark isChecked={step.isDone} size={26} />}
            onPress={() => toggleStep(routine, step)}
            style={styles.step}
          />
        ))}
      </View>
    </>
  );
}

function RoutineCard({ routine, childName, creatorName, today }) {
  const { t } = useTranslation();
  const { membership } = useSpace();
  const { openSheet } = useOverlays();
  const { iconName, tone } = ROUTINE_KINDS[routine.kind];
  const label = [routine.name, childName].filter(Boolean).join(', ');
  const pause = findPause(routine, today);
  const unscheduledMessage = pause
    ? t('routines.pausedUntil', { date: formatDate(pause.endDate) })
    : t('routines.notToday');

  return (
    <Card role="group" aria-label={label} style={styles.card}>
      <ListRow
        title={routine.name}
        subtitle={[childName, describeWeekdays(routine.days)].filter(Boolean).join(' · ')}
        iconName={iconName}
        iconTone={tone}
        trailing={<StreakPill streak={routine.streak} />}
        style={styles.header}
      />
      <RoutineWeek routine={routine} today={today} />
      {routine.todayRecord ? <TodaySteps routine={routine} today={today} /> : <Notice message={unscheduledMessage} />}
      {isAdultRole(membership.role) && (
        <View style={styles.actions}>
          <Button
            variant="secondary"
            isCompact
            iconName="pause"
            label={t('routines.pause')}
            onPress={() => openSheet(RoutinePauseSheet, { routineId: routine.id, routineName: routine.name })}
            style={styles.action}
          />
          {canWriteDocument(routineDefinition, membership, routine) ? (
            <Button
              variant="secondary"
              isCompact
              iconName="create-outline"
              label={t('action.edit')}
              onPress={() => openSheet(RoutineFormSheet, { routine })}
              style={styles.action}
            />
          ) : (
            <Typography variant="metadata" tone="muted" align="center" numberOfLines={3} style={styles.editHint}>
              {creatorName && t('routines.editableBy', { name: creatorName })}
            </Typography>
          )}
        </View>
      )}
    </Card>
  );
}

// A tick projects every routine again.
export default memo(RoutineCard, dequal);

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.lg },
  header: { minHeight: 0, paddingVertical: 0 },
  step: { minHeight: 48, paddingVertical: SPACING.xs },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  action: { flex: 1 },
  editHint: { flex: 1, alignSelf: 'center' },
});
