import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import Chip from './Chip.js';
import FieldFrame from './FieldFrame.js';

/**
 * `options` are `{ value, label, iconName?, dotColor? }`. With isMultiple, `value` is an array. With isScrollable,
 * the chips stay on one line, as in a filter bar.
 */
export default function ChipField({
  options,
  value,
  onChange,
  isMultiple = false,
  isScrollable = false,
  ...frameProps
}) {
  function toggleValue(optionValue) {
    onChange(
      value.includes(optionValue) ? value.filter((element) => element !== optionValue) : [...value, optionValue],
    );
  }

  const chips = (
    <View
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={frameProps.label}
      style={[styles.row, !isScrollable && styles.wrappingRow]}
    >
      {options.map(({ value: optionValue, ...chipProps }) => (
        <Chip
          key={String(optionValue)}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(optionValue) : value === optionValue}
          onPress={() => (isMultiple ? toggleValue(optionValue) : onChange(optionValue))}
          {...chipProps}
        />
      ))}
    </View>
  );
  return (
    <FieldFrame {...frameProps}>
      {isScrollable ? (
        <ScrollView horizontal keyboardShouldPersistTaps="handled" showsHorizontalScrollIndicator={false}>
          {chips}
        </ScrollView>
      ) : (
        chips
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap' },
});
