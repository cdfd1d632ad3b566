import { StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from '../../theme/index.js';
import TextField from './TextField.js';

/** Ignores the text size setting, since six larger characters would not fit. */
export default function AccessCodeField(fieldProps) {
  return (
    <TextField
      variant="code"
      maxFontSizeMultiplier={1.1}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68, fontSize: TEXT_VARIANTS.code.fontSize, textAlign: 'center' },
});
