import { listItemDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import IconButton from '../../components/IconButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { addListItem } from '../../store/shopping.js';
import { SPACING } from '../../theme/index.js';

const composerSchema = v.pick(listItemDefinition.schema, ['text']);

export default function ListItemComposer({ listId, autoFocus }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const { bottom } = useSafeAreaInsets();
  const form = useSchemaForm({
    schema: composerSchema,
    defaultValues: { text: '' },
    onSubmit({ text }) {
      addListItem(session, { spaceId, listId, text });
      form.reset();
    },
  });

  return (
    <FormField
      form={form}
      name="text"
      label={t('shopping.newItem')}
      isLabelHidden
      placeholder={t('shopping.newItem')}
      autoFocus={autoFocus}
      blurOnSubmit={false}
      onSubmitEditing={form.submitForm}
      trailing={<IconButton iconName="add" isFilled label={t('action.add')} onPress={form.submitForm} />}
      style={{ padding: SPACING.lg, paddingBottom: bottom + SPACING.lg }}
    />
  );
}
