import { SHOPPING_LIST_ID } from '@porchlight/common/lists';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { clearCheckedItems } from '../../store/shopping.js';
import ItemList from './ItemList.js';
import { useList, useListContent } from './useList.js';

function RemainingCount({ list }) {
  const { t } = useTranslation();
  const count = useListContent(list, ({ uncheckedCount }) => uncheckedCount);
  return count > 0 ? t('shopping.remaining', { count }) : t('shopping.allBought');
}

export default function ShoppingListScreen({ route }) {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndoToast } = useOverlays();
  const { list, hasItems, loadState } = useList(SHOPPING_LIST_ID);

  function handleClear() {
    const { itemCount, undoClear } = clearCheckedItems(session, list);
    showUndoToast(t('shopping.cleared', { count: itemCount }), undoClear);
  }

  return (
    <ScreenLayout
      title={t('shopping.title')}
      subtitle={hasItems && <RemainingCount list={list} />}
      loadState={loadState}
    >
      <ItemList
        list={list}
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
