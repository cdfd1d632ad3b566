import { listItemDefinition } from '@porchlight/common/collections';
import { useCallback, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button.js';
import ScreenList from '../../components/layout/ScreenList.js';
import Typography from '../../components/Typography.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import { SIZES, SPACING } from '../../theme/index.js';
import DraggedRow from './DraggedRow.js';
import ListItemComposer from './ListItemComposer.js';
import ListItemRow from './ListItemRow.js';
import ReorderableRow, { DragContext } from './ReorderableRow.js';
import { useDragReorder } from './useDragReorder.js';
import { useItemHighlight } from './useItemHighlight.js';
import { useListRows } from './useListRows.js';
import { useRowActions } from './useRowActions.js';

const SCROLL_ANCHORING = { disabled: true };
/** By default FlashList mounts and measures the first screen two rows at a time. */
const INITIAL_DRAW = { initialDrawBatchSize: 16 };

const getRowKey = ({ id }) => id;
// A drag outlives the recycling of its row, so a row is recycled only within its section, which keeps its handle.
const getRowType = ({ type }) => type;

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
 * The rows and the composer of the shopping list or a checklist. `list` comes from useList. The header of the checked
 * items has a button with checkedActionLabel.
 */
export default function ItemList({ list, checkedActionLabel, onCheckedAction, isAdding, emptyState }) {
  const { paddingBottom } = useContentPadding();
  const canEdit = canWriteDocument(listItemDefinition, useSpace().membership);
  const listRef = useRef(null);
  const { rows, holdItem } = useListRows(list);
  const { drag, draggedRowTop, dragHandlers } = useDragReorder(listRef, list, rows);
  const { highlightStore, highlightItem } = useItemHighlight(listRef);
  const actions = useRowActions(list, { holdItem, dragHandlers });
  const contentStyle = useMemo(() => ({ paddingBottom }), [paddingBottom]);

  // FlashList renders every cell again when renderItem changes.
  const renderRow = useCallback(
    ({ item: { id, type, count } }) =>
      type === 'header' ? (
        <CheckedHeader count={count} actionLabel={checkedActionLabel} onAction={canEdit && onCheckedAction} />
      ) : (
        <ReorderableRow itemId={id}>
          <ListItemRow
            list={list}
            itemId={id}
            isDraggable={type === 'unchecked'}
            canEdit={canEdit}
            highlightStore={highlightStore}
            actions={actions}
          />
        </ReorderableRow>
      ),
    [list, canEdit, checkedActionLabel, onCheckedAction, highlightStore, actions],
  );

  return (
    <>
      <View style={styles.container}>
        <DragContext value={drag}>
          <ScreenList
            ref={listRef}
            data={rows}
            keyExtractor={getRowKey}
            getItemType={getRowType}
            renderItem={renderRow}
            ListEmptyComponent={emptyState}
            overrideProps={INITIAL_DRAW}
            maintainVisibleContentPosition={SCROLL_ANCHORING}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={contentStyle}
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
