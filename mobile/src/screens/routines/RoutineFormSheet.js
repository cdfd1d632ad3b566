import { routineDefinition } from '@porchlight/common/collections';
import { dequal } from 'dequal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import ChipField from '../../components/forms/ChipField.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import MemberField from '../../components/forms/MemberField.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { deleteRoutine, saveRoutine } from '../../store/routines.js';
import { getWeekdayOptions } from '../chores/describeSchedules.js';
import { ROUTINE_KINDS } from './routineKinds.js';
import RoutineStepsField from './RoutineStepsField.js';

const routineFormSchema = v.object(v.omit(routineDefinition.schema, ['pauses']).entries);

function buildTemplate(kind, { t, createId }) {
  const { templateDays, templateIconNames } = ROUTINE_KINDS[kind];
  const steps = Object.entries(templateIconNames).map(([stepName, iconName]) => ({
    id: createId(),
    text: t(`routines.step.${stepName}`),
    iconName,
  }));
  return { name: t(`routines.template.${kind}`), days: templateDays, steps };
}

/** Edits `routine`, or creates one for childId from a starter template. */
export default function RoutineFormSheet({ routine, childId }) {
  const { t } = useTranslation();
  const session = useSession();
  const { createId } = useServices();
  const { spaceId } = useSpace();
  const { members } = useMembers(spaceId);
  const closeSheet = useCloseSheet();
  const { showUndoToast } = useOverlays();
  const [template, setTemplate] = useState(() => buildTemplate('morning', { t, createId }));
  const form = useSchemaForm({
    schema: routineFormSchema,
    defaultValues: routine ? v.parse(routineFormSchema, routine) : { childId, kind: 'morning', ...template },
    onSubmit(fields) {
      saveRoutine(session, { spaceId, routine }, fields);
      closeSheet();
    },
  });

  /** In a new routine, the kind's template replaces the fields that the user has not changed. */
  function handleKindChange(kind) {
    form.setValue('kind', kind, { shouldDirty: true });
    if (routine) return;
    const newTemplate = buildTemplate(kind, { t, createId });
    for (const [name, value] of Object.entries(newTemplate)) {
      if (dequal(form.getValues(name), template[name])) form.setValue(name, value);
    }
    setTemplate(newTemplate);
  }

  function handleDelete() {
    showUndoToast(t('state.deleted', { label: routine.name }), deleteRoutine(session, routine));
    closeSheet();
  }

  return (
    <FormSheet
      title={routine ? t('routines.edit') : t('routines.create')}
      form={form}
      onDelete={routine && handleDelete}
    >
      {!routine && (
        <FormField
          form={form}
          name="childId"
          as={MemberField}
          members={members.filter(({ role }) => role === 'child')}
          label={t('routines.child')}
        />
      )}
      <FormField
        form={form}
        name="kind"
        as={ChipField}
        label={routine ? t('routines.kind') : t('routines.startFrom')}
        options={Object.entries(ROUTINE_KINDS).map(([value, { iconName }]) => ({
          value,
          iconName,
          label: t(`routines.kind.${value}`),
        }))}
        onChange={handleKindChange}
      />
      <FormField form={form} name="name" label={t('routines.name')} />
      <FormField
        form={form}
        name="days"
        as={ChipField}
        isMultiple
        label={t('chores.days')}
        options={getWeekdayOptions()}
      />
      <RoutineStepsField form={form} />
    </FormSheet>
  );
}
