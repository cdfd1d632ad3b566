import { memo, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../components/Icon.js';
import PressableArea from '../../components/PressableArea.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { SIZES, SPACING } from '../../theme/index.js';
import DragHandle from './DragHandle.js';
import ItemSummary, { getItemLabel } from './ItemSummary.js';
import { useListContent } from './useList.js';

// React skips a constant element when the row is recycled.
const EDIT_ICON = <Icon name="ellipsis-horizontal" size={18} tone="muted" />;
const DELETE_ICON = <Icon name="trash-outline" size={18} tone="muted" />;

const RowControls = memo(function RowControls({ itemId, text, isDraggable, actions }) {
  const itemIdRef = useRef(itemId);
  useLayoutEffect(() => {
    itemIdRef.current = itemId;
  });
  return (
    <>
      <PressableArea
        aria-label={actions.getEditLabel(text)}
        onPress={() => actions.editItem(itemId)}
        style={styles.button}
      >
        {EDIT_ICON}
      </PressableArea>
      {isDraggable ? (
        <DragHandle itemIdRef={itemIdRef} dragHandlers={actions.dragHandlers} />
      ) : (
        <PressableArea
          aria-label={actions.getDeleteLabel(text)}
          onPress={() => actions.deleteItem(itemId)}
          style={styles.button}
        >
          {DELETE_ICON}
        </PressableArea>
      )}
    </>
  );
});

/** Its children do not render again when the highlight changes. */
function RowFrame({ itemId, highlightStore, children }) {
  const palette = usePalette();
  const isHighlighted = useStore(highlightStore, (highlightedId) => highlightedId === itemId);
  return (
    <View
      style={[styles.row, { borderColor: palette.divider }, isHighlighted && { backgroundColor: palette.accentTint }]}
    >
      {children}
    </View>
  );
}

/** Subscribes to the fields that it shows, so the server's acknowledgement of an edit renders nothing. */
function ListItemRow({ list, itemId, isDraggable, canEdit, highlightStore, actions }) {
  const text = useListContent(list, ({ itemsById }) => itemsById.get(itemId)?.text);
  const qty = useListContent(list, ({ itemsById }) => itemsById.get(itemId)?.qty);
  const isChecked = useListContent(list, ({ itemsById }) => itemsById.get(itemId)?.checked);
  return (
    <RowFrame itemId={itemId} highlightStore={highlightStore}>
      <PressableArea
        role="checkbox"
        aria-label={getItemLabel({ text, qty })}
        aria-checked={isChecked}
        accessibilityActions={canEdit && !isChecked ? actions.moveActions : []}
        onAccessibilityAction={({ nativeEvent }) => actions.moveItem(itemId, nativeEvent.actionName)}
        disabled={!canEdit}
        onPress={() => actions.toggleItem(itemId)}
        style={styles.checkbox}
      >
        <ItemSummary text={text} qty={qty} isChecked={isChecked} isDone={isChecked} />
      </PressableArea>
      {canEdit && <RowControls itemId={itemId} text={text} isDraggable={isDraggable} actions={actions} />}
    </RowFrame>
  );
}

export default memo(ListItemRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  button: { width: SIZES.touchTarget, height: SIZES.touchTarget, alignItems: 'center', justifyContent: 'center' },
  checkbox: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingLeft: SPACING.lg,
  },
});
