import { pollDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { createPollFormSchema } from '@porchlight/common/polls';
import { addDaysToDate } from '@porchlight/common/time';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import DateTimeField from '../../components/forms/DateTimeField.js';
import FieldFrame from '../../components/forms/FieldFrame.js';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { useTextScale } from '../../hooks/useAppearance.js';
import { useDeviceTimeZone, useToday } from '../../hooks/useClock.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { createDocument } from '../../store/documents.js';
import { estimateServerTime } from '../../store/polls.js';
import { SPACING } from '../../theme/index.js';

const DEFAULT_CLOSING_TIME = '18:00';
const MIN_DATE_FIELD_WIDTH = 145;

function OptionFields({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'options' });

  function renderOption({ id }, index) {
    const label = t('polls.option', { number: index + 1 });
    const removeButton = fields.length > LIMITS.minimumOptionsPerPoll && (
      <IconButton
        iconName="close"
        size={18}
        tone="muted"
        label={t('polls.removeOption', { number: index + 1 })}
        onPress={() => remove(index)}
      />
    );
    return (
      <FormField
        key={id}
        form={form}
        name={`options.${index}.text`}
        label={label}
        isLabelHidden
        placeholder={label}
        trailing={removeButton}
      />
    );
  }

  const isFull = fields.length >= LIMITS.optionsPerPoll;
  return (
    <FieldFrame label={t('polls.options')} hint={isFull && t('polls.optionLimit', { limit: LIMITS.optionsPerPoll })}>
      {fields.map(renderOption)}
      {!isFull && (
        <Button
          variant="text"
          isCompact
          iconName="add"
          label={t('polls.addOption')}
          onPress={() => append({ text: '' })}
        />
      )}
    </FieldFrame>
  );
}

export default function NewPollSheet() {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const { spaceId } = useSpace();
  const timeZone = useDeviceTimeZone();
  const tomorrow = addDaysToDate(useToday(timeZone), 1);
  const form = useSchemaForm({
    schema: createPollFormSchema({ timeZone, getNow: () => estimateServerTime(session) }),
    defaultValues: { question: '', options: [{ text: '' }, { text: '' }], date: tomorrow, time: DEFAULT_CLOSING_TIME },
    onSubmit(fields) {
      createDocument(session, pollDefinition, spaceId, fields);
      closeSheet();
    },
  });
  const dateFieldProps = {
    form,
    as: DateTimeField,
    style: { flexGrow: 1, flexBasis: MIN_DATE_FIELD_WIDTH * useTextScale() },
  };

  return (
    <FormSheet title={t('polls.create')} form={form} autoFocusName="question" submitLabel={t('polls.start')}>
      <FormField form={form} name="question" label={t('polls.question')} placeholder={t('polls.questionPlaceholder')} />
      <OptionFields form={form} />
      <View style={styles.closingFields}>
        <FormField name="date" mode="date" label={t('polls.closingDate')} {...dateFieldProps} />
        <FormField name="time" mode="time" label={t('polls.closingTime')} {...dateFieldProps} />
      </View>
      <Typography variant="metadata" tone="muted">
        {t('polls.finalHint')}
      </Typography>
    </FormSheet>
  );
}

const styles = StyleSheet.create({ closingFields: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md } });
