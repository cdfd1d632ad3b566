import { flyerTextFormSchema } from '@porchlight/common/flyer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function PasteTextSheet({ initialText = '', onSubmit }) {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const form = useSchemaForm({
    schema: flyerTextFormSchema,
    defaultValues: { text: initialText },
    onSubmit({ text }) {
      closeSheet();
      onSubmit(text);
    },
  });

  return (
    <FormSheet title={t('flyer.pasteText')} form={form} autoFocusName="text" submitLabel={t('flyer.findEvents')}>
      <FormField
        form={form}
        name="text"
        label={t('flyer.textLabel')}
        placeholder={t('flyer.textPlaceholder')}
        multiline
        autoCorrect={false}
        inputStyle={styles.input}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 160, maxHeight: 220 } });
