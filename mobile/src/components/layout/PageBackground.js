import { LinearGradient } from 'expo-linear-gradient';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../hooks/useAppearance.js';
import { SIZES } from '../../theme/index.js';

/** The page gradient, with one centered column that stays clear of the status bar and the keyboard. */
export default function PageBackground({ maxWidth = SIZES.contentWidth, children }) {
  const palette = usePalette();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={palette.pageGradient}
      style={[styles.page, { backgroundColor: palette.page, paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.column, { maxWidth }]}>
        {children}
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ page: { flex: 1 }, column: { flex: 1, width: '100%', alignSelf: 'center' } });
