import { useContext, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldErrorContext } from '../../context/contexts.js';
import { SPACING } from '../../theme/index.js';
import Typography from '../Typography.js';

function FieldError({ message }) {
  const fieldErrors = useContext(FieldErrorContext);
  const textRef = useRef(null);
  useEffect(() => fieldErrors?.registerErrorView(textRef.current), [fieldErrors]);
  return (
    <Typography ref={textRef} role="alert" variant="secondary" tone="error">
      {message}
    </Typography>
  );
}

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
      {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      {Boolean(hint) && !errorMessage && (
        <Typography variant="metadata" tone="muted">
          {hint}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACING.sm } });
