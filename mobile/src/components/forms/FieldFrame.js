import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/index.js';
import Typography from '../Typography.js';

/** The visible label, hint and error of a field. The control inside repeats `label` as its accessible name. */
export default function FieldFrame({ label, isLabelHidden = false, hint, errorMessage, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="label" tone="muted">
          {label}
        </Typography>
      )}
      {children}
      {Boolean(errorMessage) && (
        <Typography role="alert" variant="secondary" tone="error">
          {errorMessage}
        </Typography>
      )}
      {Boolean(hint) && !errorMessage && (
        <Typography variant="metadata" tone="muted">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACING.sm } });
