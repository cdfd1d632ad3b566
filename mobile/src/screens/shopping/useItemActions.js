import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { deleteListItem, shiftListItem } from '../../store/shopping.js';

/** Returns the actions that a row and its sheet share. moveItem takes the `name` of one of moveActions. */
export function useItemActions() {
  const { t } = useTranslation();
  const session = useSession();
  const { showUndoToast } = useOverlays();
  return useMemo(
    () => ({
      moveActions: [
        { name: 'moveUp', label: t('list.moveUp') },
        { name: 'moveDown', label: t('list.moveDown') },
      ],
      moveItem(item, actionName) {
        const { index, itemCount } = shiftListItem(session, item, actionName === 'moveUp' ? -1 : 1);
        AccessibilityInfo.announceForAccessibility(t('list.moved', { text: item.text, number: index + 1, itemCount }));
      },
      deleteItem: (item) => showUndoToast(t('state.deleted', { label: item.text }), deleteListItem(session, item)),
    }),
    [t, session, showUndoToast],
  );
}
