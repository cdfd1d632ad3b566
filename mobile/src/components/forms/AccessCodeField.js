import { StyleSheet } from 'react-native';
import TextField from './TextField.js';

export default function AccessCodeField(fieldProps) {
  return (
    <TextField
      variant="code"
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      inputStyle={styles.input}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({ input: { minHeight: 68, textAlign: 'center' } });
