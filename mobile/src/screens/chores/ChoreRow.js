import { choreDefinition } from '@porchlight/common/collections';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CheckMark from '../../components/CheckMark.js';
import IconButton from '../../components/IconButton.js';
import ListRow from '../../components/ListRow.js';
import Pill from '../../components/Pill.js';
import Typography from '../../components/Typography.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatRelativeDate } from '../../i18n/formatDates.js';
import { canWriteDocument } from '../../store/documents.js';
import { SIZES, SPACING } from '../../theme/index.js';
import ChoreFormSheet from './ChoreFormSheet.js';
import { describeChoreRule } from './describeSchedules.js';
import { useToggleChore } from './useToggleChore.js';

/** `caption` starts the second line: the assignee's or the space's name. */
function ChoreRow({ chore, dayContext, caption, hasEditColumn = false }) {
  const { t } = useTranslation();
  const { membership } = useSpace();
  const { openSheet } = useOverlays();
  const toggleChore = useToggleChore(dayContext);
  const { title, status, points, dueDate, rrule, rotationIds } = chore;
  const isDone = status === 'done';
  const missedLabel = status === 'missed' && t('chores.missed');
  const details = [
    caption,
    formatRelativeDate(dueDate, dayContext.today),
    rrule && describeChoreRule(rrule),
    rotationIds.length > 0 && t('chores.inTurns'),
  ].filter(Boolean);
  // A series is edited through its current instance, once the device has received that.
  const isCurrent = !chore.sourceChoreId && !(chore.closedAt && chore.nextDueDate);
  const canEdit = isCurrent && canWriteDocument(choreDefinition, membership, chore);

  return (
    <View style={styles.row}>
      <ListRow
        role="checkbox"
        aria-checked={isDone}
        aria-label={[title, missedLabel, ...details, t('chores.pointCount', { count: points })]
          .filter(Boolean)
          .join(', ')}
        title={title}
        titleTone={chore.closedAt ? 'muted' : 'text'}
        subtitle={
          <>
            {missedLabel && (
              <Typography variant="chip" tone="error">
                {missedLabel}
              </Typography>
            )}
            {(missedLabel ? ['', ...details] : details).join(' · ')}
          </>
        }
        leading={<CheckMark isChecked={isDone} size={26} />}
        trailing={points > 0 && <Pill iconName="star" tone="warning" label={String(points)} />}
        onPress={() => toggleChore(chore)}
        style={styles.checkbox}
      />
      {hasEditColumn && (
        <View style={styles.editColumn}>
          {canEdit && (
            <IconButton
              iconName="create-outline"
              size={18}
              tone="muted"
              label={t('chores.editNamed', { label: title })}
              onPress={() => openSheet(ChoreFormSheet, { chore })}
            />
          )}
        </View>
      )}
    </View>
  );
}

export default memo(ChoreRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  checkbox: { flex: 1 },
  editColumn: { width: SIZES.touchTarget, marginRight: -SPACING.sm },
});
