import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { deleteListItem } from '../../store/shopping.js';

export function useDeleteItem(item) {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndoToast } = useOverlays();
  return () => showUndoToast(t('state.deleted', { label: item.text }), deleteListItem(session, item));
}
