import { listItemDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import SecondaryActions from '../../components/SecondaryActions.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { updateListItem } from '../../store/shopping.js';
import { useDeleteItem } from './useDeleteItem.js';
import { useMoveActions } from './useMoveActions.js';

const itemFormSchema = v.pick(listItemDefinition.schema, ['text', 'qty']);

export default function ListItemSheet({ item }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const currentItem = useCollection(item.spaceId, listItemDefinition).documentsById.get(item.id) ?? item;
  const deleteItem = useDeleteItem(currentItem);
  const moveActions = useMoveActions(currentItem);
  const form = useSchemaForm({
    schema: itemFormSchema,
    defaultValues: { text: item.text, qty: item.qty ?? '' },
    onSubmit(fields) {
      updateListItem(session, item, fields);
      closeSheet();
    },
  });

  function handleDelete() {
    deleteItem();
    closeSheet();
  }

  return (
    <FormSheet title={t('list.editItem')} form={form} onDelete={handleDelete}>
      <FormField form={form} name="text" label={t('list.itemName')} onSubmitEditing={form.submitForm} />
      <FormField
        form={form}
        name="qty"
        label={t('list.quantity')}
        autoCapitalize="none"
        onSubmitEditing={form.submitForm}
      />
      <SecondaryActions actions={moveActions} />
    </FormSheet>
  );
}
