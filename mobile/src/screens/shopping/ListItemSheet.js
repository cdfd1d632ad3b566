import { listItemDefinition } from '@porchlight/common/collections';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import SecondaryActions from '../../components/SecondaryActions.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { updateListItem } from '../../store/shopping.js';
import { useItemActions } from './useItemActions.js';
import { useListContent } from './useList.js';

const MOVE_ICON_NAMES = { moveUp: 'arrow-up', moveDown: 'arrow-down' };
const itemFormSchema = v.pick(listItemDefinition.schema, ['text', 'qty']);

export default function ListItemSheet({ item }) {
  const { t } = useTranslation();
  const session = useSession();
  const closeSheet = useCloseSheet();
  const currentItem = useListContent(item, ({ itemsById }) => itemsById.get(item.id)) ?? item;
  const { moveActions, moveItem, deleteItem } = useItemActions();
  const moveButtons = moveActions.map(({ name, label }) => ({
    label,
    iconName: MOVE_ICON_NAMES[name],
    onPress: () => moveItem(currentItem, name),
  }));
  const form = useSchemaForm({
    schema: itemFormSchema,
    defaultValues: { text: item.text, qty: item.qty ?? '' },
    onSubmit(fields) {
      updateListItem(session, item, fields);
      closeSheet();
    },
  });

  function handleDelete() {
    deleteItem(currentItem);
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
      {!currentItem.checked && <SecondaryActions actions={moveButtons} />}
    </FormSheet>
  );
}
