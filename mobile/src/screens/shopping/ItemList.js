import { listItemDefinition } from '@porchlight/common/collections';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import Typography from '../../components/Typography.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import { setListItemChecked } from '../../store/shopping.js';
import { SIZES, SPACING } from '../../theme/index.js';
import DraggedRow from './DraggedRow.js';
import ListItemComposer from './ListItemComposer.js';
import ListItemRow from './ListItemRow.js';
import ReorderableCell, { DragContext } from './ReorderableCell.js';
import { useDragReorder } from './useDragReorder.js';
import { useItemHighlight } from './useItemHighlight.js';
import { useItemSections } from './useItemSections.js';

/** Not a valid document id. */
const CHECKED_HEADER_ID = '_checkedHeader';
const SCROLL_ANCHORING = { disabled: true };

const getRowKey = ({ id }) => id;

function CheckedHeader({ count, actionLabel, onAction }) {
  const { t } = useTranslation();
  return (
    <View style={styles.checkedHeader}>
      <Typography role="heading" aria-level={2} variant="label" tone="muted">
        {t('list.checkedCount', { count })}
      </Typography>
      {onAction && <Button variant="text" isCompact label={actionLabel} onPress={onAction} />}
    </View>
  );
}

/**
 * The rows and the composer of the shopping list or a checklist. `list` and `items` come from useListItems. The header
 * of the checked items has a button with checkedActionLabel.
 */
export default function ItemList({ list, items, checkedActionLabel, onCheckedAction, isAdding, emptyState }) {
  const session = useSession();
  const { haptics } = useServices();
  const { paddingBottom } = useContentPadding();
  const canEdit = canWriteDocument(listItemDefinition, useSpace().membership);
  const listRef = useRef(null);
  const { upperItems, lowerItems, holdItem } = useItemSections(items);
  const rows = useMemo(() => {
    const headerRow = { id: CHECKED_HEADER_ID, count: lowerItems.length, onAction: onCheckedAction };
    return lowerItems.length > 0 ? [...upperItems, headerRow, ...lowerItems] : upperItems;
  }, [upperItems, lowerItems, onCheckedAction]);
  const { drag, draggedRowTop, dragHandlers } = useDragReorder(listRef, upperItems);
  const [highlightedId, highlightItem] = useItemHighlight(listRef, rows);

  // handleToggle must keep its identity, or every tick would render every row.
  const itemsRef = useRef(items);
  useLayoutEffect(() => {
    itemsRef.current = items;
  });
  const handleToggle = useCallback(
    (item) => {
      const completesList = !item.checked && itemsRef.current.every(({ id, checked }) => checked || id === item.id);
      holdItem(item);
      setListItemChecked(session, item, !item.checked);
      (completesList ? haptics.playSuccess : haptics.playTick)();
    },
    [session, haptics, holdItem],
  );

  // A drag outlives the recycling of its row, so a row is recycled only within its section, which keeps its handle.
  const getRowType = (_row, index) => Math.sign(index - upperItems.length);

  // FlashList renders every cell again when renderItem changes.
  const renderRow = useCallback(
    ({ item }) => {
      if (item.id === CHECKED_HEADER_ID) {
        return (
          <CheckedHeader count={item.count} actionLabel={checkedActionLabel} onAction={canEdit && item.onAction} />
        );
      }
      return (
        <ListItemRow
          item={item}
          canEdit={canEdit}
          isHighlighted={item.id === highlightedId}
          onToggle={handleToggle}
          dragHandlers={dragHandlers}
        />
      );
    },
    [canEdit, checkedActionLabel, highlightedId, handleToggle, dragHandlers],
  );

  return (
    <>
      <View style={styles.container}>
        <DragContext value={drag}>
          <FlashList
            ref={listRef}
            data={rows}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            renderItem={renderRow}
            CellRendererComponent={ReorderableCell}
            ListEmptyComponent={emptyState}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          />
        </DragContext>
        {drag && <DraggedRow drag={drag} top={draggedRowTop} />}
      </View>
      {canEdit && <ListItemComposer list={list} autoFocus={isAdding} onAdded={highlightItem} />}
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  checkedHeader: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.md,
    paddingLeft: SPACING.lg,
  },
});
