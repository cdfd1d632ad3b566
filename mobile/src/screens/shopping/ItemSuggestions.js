import { buildSuggestionIndex, findSuggestions, parseItemLine } from '@porchlight/common/shopping';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/forms/Chip.js';
import { useDeviceValue } from '../../hooks/useSession.js';
import { getItemHistoryKey } from '../../store/shopping.js';
import { SPACING } from '../../theme/index.js';
import { useListContent } from './useList.js';

/** Offers earlier items that match typedLine. onSelect receives the completed line, with the typed quantity. */
export default function ItemSuggestions({ list, typedLine, onSelect }) {
  const { t } = useTranslation();
  const items = useListContent(list, (content) => content.items);
  const history = useDeviceValue(getItemHistoryKey(list));
  const suggestionIndex = useMemo(() => buildSuggestionIndex(history ?? [], items), [history, items]);
  const { text: typedName, qty } = parseItemLine(typedLine);
  const suggestions = findSuggestions(suggestionIndex, typedName);

  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.row}
    >
      {suggestions.map((text) => (
        <Chip
          key={text}
          iconName="add"
          label={text}
          aria-label={t('list.addNamed', { text })}
          onPress={() => onSelect(qty ? `${qty} ${text}` : text)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg } });
