import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import PressableArea from '../../components/PressableArea.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { SPACING } from '../../theme/index.js';
import DragHandle from './DragHandle.js';
import ItemSummary, { getItemLabel } from './ItemSummary.js';
import ListItemSheet from './ListItemSheet.js';
import { useDeleteItem } from './useDeleteItem.js';
import { useMoveActions } from './useMoveActions.js';

function RowControls({ item, dragHandlers }) {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const deleteItem = useDeleteItem(item);
  const iconProps = { size: 18, tone: 'muted' };
  return (
    <>
      <IconButton
        iconName="ellipsis-horizontal"
        label={t('list.editNamed', { text: item.text })}
        onPress={() => openSheet(ListItemSheet, { item })}
        {...iconProps}
      />
      {item.checked ? (
        <IconButton
          iconName="trash-outline"
          label={t('action.deleteNamed', { label: item.text })}
          onPress={deleteItem}
          {...iconProps}
        />
      ) : (
        <DragHandle itemId={item.id} dragHandlers={dragHandlers} />
      )}
    </>
  );
}

function ListItemRow({ item, canEdit, isHighlighted, onToggle, dragHandlers }) {
  const palette = usePalette();
  const moveActions = useMoveActions(item);
  return (
    <View
      style={[styles.row, { borderColor: palette.divider }, isHighlighted && { backgroundColor: palette.accentTint }]}
    >
      <PressableArea
        role="checkbox"
        aria-label={getItemLabel(item)}
        aria-checked={item.checked}
        accessibilityActions={canEdit ? moveActions.map(({ name, label }) => ({ name, label })) : []}
        onAccessibilityAction={({ nativeEvent }) =>
          moveActions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
        }
        disabled={!canEdit}
        onPress={() => onToggle(item)}
        style={styles.checkbox}
      >
        <ItemSummary text={item.text} qty={item.qty} isChecked={item.checked} isDone={item.checked} />
      </PressableArea>
      {canEdit && <RowControls item={item} dragHandlers={dragHandlers} />}
    </View>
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
