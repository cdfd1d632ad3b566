import { addPause, endPause, parsePause, ROUTINE_HISTORY_DAY_COUNT } from '@porchlight/common/chores';
import { routineDefinition } from '@porchlight/common/collections';
import { isoDateSchema } from '@porchlight/common/schemas';
import { addDaysToDate } from '@porchlight/common/time';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import Button from '../../components/Button.js';
import DateTimeField from '../../components/forms/DateTimeField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import ListRow from '../../components/ListRow.js';
import RowGroup from '../../components/RowGroup.js';
import Typography from '../../components/Typography.js';
import { useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useCloseSheet, useOverlays, useValueBeforeClosing } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { formatDate } from '../../i18n/formatDates.js';
import { AppError } from '../../store/errors.js';
import { setRoutinePauses } from '../../store/routines.js';

const DEFAULT_PAUSE_DAY_COUNT = 7;

function createPauseSchema(today) {
  const oldestDate = addDaysToDate(today, -ROUTINE_HISTORY_DAY_COUNT);
  return v.pipe(
    v.object({ startDate: v.pipe(isoDateSchema, v.minValue(oldestDate, 'pauseTooOld')), endDate: isoDateSchema }),
    v.forward(
      v.check(({ startDate, endDate }) => startDate <= endDate, 'pauseOrder'),
      ['endDate'],
    ),
  );
}

function describeDateRange({ startDate, endDate }) {
  return [...new Set([startDate, endDate])].map((date) => formatDate(date, 'dayAndMonth')).join(' – ');
}

export default function RoutinePauseSheet({ routineId, routineName }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId, space } = useSpace();
  const today = useToday(space.timeZone);
  const closeSheet = useCloseSheet();
  const { showToast } = useOverlays();
  const routine = useValueBeforeClosing(useCollection(spaceId, routineDefinition).documentsById.get(routineId));
  const currentPauses = routine?.pauses.filter((pause) => parsePause(pause).endDate >= today) ?? [];
  const form = useSchemaForm({
    schema: createPauseSchema(today),
    defaultValues: { startDate: today, endDate: addDaysToDate(today, DEFAULT_PAUSE_DAY_COUNT - 1) },
    onSubmit(dateRange) {
      if (!routine) throw new AppError('document-deleted');
      setRoutinePauses(session, routine, addPause(routine.pauses, dateRange, today));
      showToast(t('routines.pauseAdded', { dates: describeDateRange(dateRange) }));
      closeSheet();
    },
  });

  return (
    <FormSheet
      title={t('routines.pauseTitle', { name: routineName })}
      form={form}
      submitLabel={t('routines.pauseSubmit')}
    >
      <Typography tone="muted">{t('routines.pauseExplanation')}</Typography>
      {currentPauses.length > 0 && (
        <RowGroup>
          {currentPauses.map((pause) => (
            <ListRow
              key={pause}
              title={describeDateRange(parsePause(pause))}
              trailing={
                <Button
                  variant="text"
                  isCompact
                  label={parsePause(pause).startDate <= today ? t('routines.resume') : t('action.delete')}
                  onPress={() => setRoutinePauses(session, routine, endPause(routine.pauses, pause, today))}
                />
              }
            />
          ))}
        </RowGroup>
      )}
      <FormField form={form} name="startDate" as={DateTimeField} mode="date" label={t('routines.firstDay')} />
      <FormField form={form} name="endDate" as={DateTimeField} mode="date" label={t('routines.lastDay')} />
    </FormSheet>
  );
}
