import { SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { clearCheckedItems } from '../../store/shopping.js';
import ItemList from './ItemList.js';
import { useListItems } from './useListItems.js';

export default function ShoppingListScreen({ route }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndoToast } = useOverlays();
  const { list, items, checkedItems, loadState } = useListItems(SHOPPING_LIST_ID);
  const remainingCount = items.length - checkedItems.length;
  const summary = remainingCount > 0 ? t('shopping.remaining', { count: remainingCount }) : t('shopping.allBought');

  function handleClear() {
    const undoClear = clearCheckedItems(session, list, checkedItems);
    showUndoToast(t('shopping.cleared', { count: checkedItems.length }), undoClear);
  }

  return (
    <ScreenLayout title={t('shopping.title')} subtitle={items.length > 0 && summary} loadState={loadState}>
      <ItemList
        list={list}
        items={items}
        checkedActionLabel={t('shopping.clearChecked')}
        onCheckedAction={handleClear}
        isAdding={Boolean(route.params.isAdding)}
        emptyState={
          <EmptyState
            iconName="cart-outline"
            tone="success"
            title={t('shopping.emptyTitle')}
            message={t('shopping.emptyMessage')}
          />
        }
      />
    </ScreenLayout>
  );
}
