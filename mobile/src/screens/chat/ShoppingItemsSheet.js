import { listItemDefinition } from '@porchlight/common/collections';
import { LIMITS } from '@porchlight/common/limits';
import { SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { createTextSchema } from '@porchlight/common/schemas';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import FormField from '../../components/forms/FormField.js';
import FormSheet from '../../components/forms/FormSheet.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useCloseSheet, useOverlays } from '../../hooks/useOverlays.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { addListItems } from '../../store/shopping.js';

const itemLinesSchema = v.object({ text: createTextSchema(LIMITS.longTextLength) });

/** Lets the user cut a message down to its items before they are added. */
export default function ShoppingItemsSheet({ text: messageText }) {
  const { t } = useTranslation();
  const session = useSession();
  const { spaceId } = useSpace();
  const { showToast } = useOverlays();
  const closeSheet = useCloseSheet();
  // New items are positioned after, and merged with, the loaded ones.
  useCollection(spaceId, listItemDefinition);
  const form = useSchemaForm({
    schema: itemLinesSchema,
    defaultValues: { text: messageText },
    onSubmit({ text }) {
      addListItems(session, { spaceId, listId: SHOPPING_LIST_ID, text });
      closeSheet();
      showToast(t('chat.addedToShoppingList'));
    },
  });

  return (
    <FormSheet title={t('chat.addToShoppingList')} form={form} submitLabel={t('action.add')}>
      <FormField form={form} name="text" label={t('chat.shoppingItems')} hint={t('chat.shoppingItemsHint')} multiline />
    </FormSheet>
  );
}
