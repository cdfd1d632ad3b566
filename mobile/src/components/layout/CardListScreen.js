import { StyleSheet, View } from 'react-native';
import EmptyState from '../EmptyState.js';
import IconButton from '../IconButton.js';
import ScreenLayout from './ScreenLayout.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useQuickAddRequest } from '../../hooks/useQuickAddRequest.js';
import { SPACING } from '../../theme/index.js';
import ScreenList from './ScreenList.js';

function CardSeparator() {
  return <View style={styles.separator} />;
}

/**
 * A screen of cards with an add button, which it hides without onAdd. `emptyState` has the props of EmptyState, and
 * the remaining props go to FlashList.
 */
export default function CardListScreen({ title, loadState, addLabel, onAdd, emptyState, ...listProps }) {
  const contentPadding = useContentPadding();
  useQuickAddRequest(onAdd);
  return (
    <ScreenLayout
      title={title}
      loadState={loadState}
      actions={onAdd && <IconButton iconName="add" isFilled label={addLabel} onPress={onAdd} />}
    >
      <ScreenList
        keyExtractor={({ id }) => id}
        ItemSeparatorComponent={CardSeparator}
        ListEmptyComponent={<EmptyState {...emptyState} onAction={onAdd} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
        {...listProps}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ separator: { height: SPACING.md } });
