import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { SheetContext } from '../../context/contexts.js';
import { usePalette, useTextStyle } from '../../hooks/useAppearance.js';
import FieldFrame from './FieldFrame.js';
import InputBox, { INPUT_STYLE } from './InputBox.js';

/** Sets no maxLength, which would cut pasted text silently: the schema rejects it with the limit. */
export default function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  value,
  onChange,
  iconName,
  trailing,
  variant = 'message',
  style,
  inputStyle,
  ...inputProps
}) {
  const palette = usePalette();
  const { lineHeight, ...textStyle } = useTextStyle(variant);
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(SheetContext) ? BottomSheetTextInput : TextInput;
  return (
    <FieldFrame label={label} isLabelHidden={isLabelHidden} hint={hint} errorMessage={errorMessage} style={style}>
      <InputBox iconName={iconName} isFocused={isFocused} hasError={Boolean(errorMessage)}>
        <Input
          aria-label={label}
          aria-invalid={Boolean(errorMessage)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          placeholderTextColor={palette.muted}
          keyboardAppearance={palette.mode}
          style={[
            INPUT_STYLE,
            textStyle,
            { color: palette.text },
            inputProps.multiline && [styles.multilineInput, { lineHeight }],
            inputStyle,
          ]}
          {...inputProps}
        />
        {trailing}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multilineInput: { minHeight: 88, maxHeight: 220, textAlignVertical: 'top' } });
