import { memo } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useDeferredList } from '../../hooks/useDeferredList.js';
import { SPACING } from '../../theme/index.js';
import Chip from './Chip.js';
import FieldFrame from './FieldFrame.js';

/** More than fit on one line. */
const FIRST_FRAME_CHIP_COUNT = 8;

const OptionChip = memo(function OptionChip({ value, onSelect, ...chipProps }) {
  return <Chip onPress={() => onSelect(value)} {...chipProps} />;
});

/**
 * `options` are `{ value, label, iconName?, dotColor? }`. With isMultiple, `value` is an array. With isScrollable,
 * the chips stay on one line, as in a filter bar. `children` follow the last chip.
 */
export default function ChipField({
  options,
  value,
  onChange,
  isMultiple = false,
  isScrollable = false,
  children,
  ...frameProps
}) {
  const shownOptions = useDeferredList(options, isScrollable ? FIRST_FRAME_CHIP_COUNT : Infinity);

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
      {shownOptions.map(({ value: optionValue, ...chipProps }) => (
        <OptionChip
          key={String(optionValue)}
          role={isMultiple ? 'checkbox' : 'radio'}
          isSelected={isMultiple ? value.includes(optionValue) : value === optionValue}
          value={optionValue}
          onSelect={isMultiple ? toggleValue : onChange}
          {...chipProps}
        />
      ))}
      {children}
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
