import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card.js';
import Icon from '../../components/Icon.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { applyOpacity, RADII, SPACING } from '../../theme/index.js';

const PREVIEW_ASPECT_RATIO = 2.4;

/** Shows the top of the photo, and all of it after a tap. */
export default function FlyerPhoto({ image }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [isExpanded, setIsExpanded] = useState(false);
  const aspectRatio = Math.min(image.width / image.height || 1, PREVIEW_ASPECT_RATIO);
  return (
    <Card
      aria-label={t('flyer.photo')}
      aria-expanded={isExpanded}
      onPress={() => setIsExpanded(!isExpanded)}
      style={styles.card}
    >
      <Image
        accessibilityLabel={t('flyer.photo')}
        source={{ uri: image.uri }}
        cachePolicy="none"
        contentFit={aspectRatio < PREVIEW_ASPECT_RATIO ? 'cover' : 'contain'}
        contentPosition={aspectRatio < PREVIEW_ASPECT_RATIO ? 'top' : 'center'}
        style={{ aspectRatio: isExpanded ? aspectRatio : PREVIEW_ASPECT_RATIO }}
      />
      <View style={[styles.badge, { backgroundColor: applyOpacity(palette.backdrop, 0.65) }]}>
        <Icon name={isExpanded ? 'contract' : 'expand'} size={16} tone="onFill" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  badge: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, padding: SPACING.sm, borderRadius: RADII.pill },
});
