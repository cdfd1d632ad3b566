import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { useAppState } from '../hooks/useRuntime.js';
import { PALETTES } from '../theme/index.js';
import { AppearanceContext, IconFontContext } from './contexts.js';

export default function AppearanceProvider({ children }) {
  const themeMode = useAppState((state) => state.themeMode);
  const textScale = useAppState((state) => state.textScale);
  const systemMode = useColorScheme() === 'light' ? 'light' : 'dark';
  const palette = PALETTES[themeMode === 'system' ? systemMode : themeMode];
  const appearance = useMemo(() => ({ palette, textScale }), [palette, textScale]);
  const [isIconFontLoaded] = useFonts(Ionicons.font);
  return (
    <AppearanceContext value={appearance}>
      <IconFontContext value={isIconFontLoaded}>{children}</IconFontContext>
    </AppearanceContext>
  );
}
