import { ScrollView } from 'react-native';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { SPACING } from '../../theme/index.js';

/** For content of bounded length. A list that grows uses FlashList with useContentPadding. */
export default function ScreenScrollView({ gap = SPACING.xl, contentContainerStyle, ...scrollViewProps }) {
  const contentPadding = useContentPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, { gap }, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}
