import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { getListContent, updateListItem } from '../../store/shopping.js';
import ListItemSheet from './ListItemSheet.js';
import { useItemActions } from './useItemActions.js';

/** Returns one stable object for all rows of a list. */
export function useRowActions(list, { holdItem, dragHandlers }) {
  const { t } = useTranslation();
  const session = useSession();
  const { openSheet } = useOverlays();
  const { moveActions, moveItem, deleteItem } = useItemActions();
  return useMemo(() => {
    const { haptics } = session.services;
    const getItem = (itemId) => getListContent(session, list).itemsById.get(itemId);
    return {
      dragHandlers,
      moveActions,
      getEditLabel: (text) => t('list.editNamed', { text }),
      getDeleteLabel: (text) => t('action.deleteNamed', { label: text }),
      moveItem: (itemId, actionName) => moveItem(getItem(itemId), actionName),
      deleteItem: (itemId) => deleteItem(getItem(itemId)),
      editItem: (itemId) => openSheet(ListItemSheet, { item: getItem(itemId) }),
      toggleItem(itemId) {
        const item = getItem(itemId);
        holdItem(item);
        updateListItem(session, item, { checked: !item.checked });
        (getListContent(session, list).uncheckedCount === 0 ? haptics.playSuccess : haptics.playTick)();
      },
    };
  }, [t, session, list, holdItem, dragHandlers, openSheet, moveActions, moveItem, deleteItem]);
}
