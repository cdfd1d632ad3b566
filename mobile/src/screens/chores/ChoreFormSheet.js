import { LIMITS } from '@porchlight/common/limits';
import { useTranslation } from 'react-i18next';
import DateTimeField from '../../components/forms/DateTimeField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import MemberField from '../../components/forms/MemberField.js';
import { useToday } from '../../hooks/useClock.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { deleteChore, saveChore } from '../../store/chores.js';
import { createChoreFormSchema, getChoreFields, getChoreFormValues } from './choreForm.js';
import ChoreRepeatFields from './ChoreRepeatFields.js';
import IconField from './IconField.js';

/** Edits `chore`, or creates one for assigneeId (by default the user). */
export default function ChoreFormSheet({ chore, assigneeId }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { showUndoToast } = useOverlays();
  const { spaceId, space } = useSpace();
  const { members } = useMembers(spaceId);
  const today = useToday(space.timeZone);
  const form = useSchemaForm({
    schema: createChoreFormSchema({ chore, today }),
    defaultValues: getChoreFormValues(chore ?? { assigneeId: assigneeId ?? session.userId, dueDate: today }),
    onSubmit(values) {
      saveChore(session, { spaceId, chore }, getChoreFields(values, chore));
      closeSheet();
    },
  });

  function handleDelete() {
    showUndoToast(t('state.deleted', { label: chore.title }), deleteChore(session, chore));
    closeSheet();
  }

  return (
    <FormSheet
      title={chore ? t('chores.edit') : t('chores.create')}
      form={form}
      autoFocusName="title"
      deleteLabel={chore?.rrule && !chore.nextDueDate ? t('chores.deleteSeries') : undefined}
      onDelete={chore && handleDelete}
    >
      <FormField form={form} name="title" label={t('chores.title')} placeholder={t('chores.titlePlaceholder')} />
      <FormField form={form} name="iconName" as={IconField} />
      <FormField form={form} name="assigneeId" as={MemberField} members={members} label={t('chores.assignee')} />
      <FormField form={form} name="dueDate" as={DateTimeField} mode="date" label={t('chores.dueDate')} />
      <ChoreRepeatFields form={form} chore={chore} members={members} />
      <FormField
        form={form}
        name="points"
        label={t('chores.points')}
        hint={t('chores.pointsHint', { limit: LIMITS.pointsPerChore })}
        iconName="star-outline"
        inputMode="numeric"
        selectTextOnFocus
      />
    </FormSheet>
  );
}
