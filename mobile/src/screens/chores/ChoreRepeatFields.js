import { CHORE_FREQUENCIES, getFirstDueDate } from '@porchlight/common/chores';
import { isoDateSchema } from '@porchlight/common/schemas';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import ChipField from '../../components/forms/ChipField.js';
import FormField from '../../components/forms/FormField.js';
import MemberField from '../../components/forms/MemberField.js';
import { formatDate } from '../../i18n/formatDates.js';
import { getChoreFormRule, getChosenWeekdays } from './choreForm.js';
import { getWeekdayOptions } from './describeSchedules.js';

export default function ChoreRepeatFields({ form, chore, members }) {
  const { t } = useTranslation();
  const [frequency, weekdays, dueDate, assigneeId] = useWatch({
    control: form.control,
    name: ['frequency', 'weekdays', 'dueDate', 'assigneeId'],
  });
  const rrule = v.is(isoDateSchema, dueDate) && getChoreFormRule({ frequency, weekdays, dueDate }, chore);
  const partners = members.filter(({ userId }) => userId !== assigneeId);

  return (
    <>
      <FormField
        form={form}
        name="frequency"
        as={ChipField}
        label={t('chores.repeat')}
        hint={rrule && t('chores.firstDue', { date: formatDate(getFirstDueDate({ rrule, dueDate }), 'long') })}
        options={CHORE_FREQUENCIES.map((value) => ({ value, label: t(`chores.frequency.${value}`) }))}
      />
      {['weekly', 'fortnightly'].includes(frequency) && (
        <FormField
          form={form}
          name="weekdays"
          as={ChipField}
          isMultiple
          label={t('chores.days')}
          options={getWeekdayOptions()}
          value={getChosenWeekdays({ weekdays, dueDate })}
        />
      )}
      {frequency !== 'never' && partners.length > 0 && (
        <FormField
          form={form}
          name="partnerIds"
          as={MemberField}
          isMultiple
          members={partners}
          label={t('chores.takeTurnsWith')}
          hint={t('chores.takeTurnsHint')}
        />
      )}
    </>
  );
}
