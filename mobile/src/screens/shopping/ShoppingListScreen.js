import { listItemDefinition } from '@porchlight/common/collections';
import { compareListItems, SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import Divider from '../../components/Divider.js';
import EmptyState from '../../components/EmptyState.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import ListItemComposer from './ListItemComposer.js';
import ListItemRow from './ListItemRow.js';

export default function ShoppingListScreen({ route }) {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const contentPadding = useContentPadding();
  const { documents, loadState } = useCollection(spaceId, listItemDefinition);
  const items = useMemo(
    () => documents.filter(({ listId }) => listId === SHOPPING_LIST_ID).sort(compareListItems),
    [documents],
  );
  const canEdit = canWriteDocument(listItemDefinition, membership);

  return (
    <ScreenLayout title={t('shopping.title')} loadState={loadState}>
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <ListItemRow item={item} canEdit={canEdit} />}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState iconName="cart-outline" title={t('shopping.emptyTitle')} message={t('shopping.emptyMessage')} />
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentPadding}
      />
      {canEdit && <ListItemComposer listId={SHOPPING_LIST_ID} autoFocus={Boolean(route.params.isAdding)} />}
    </ScreenLayout>
  );
}
