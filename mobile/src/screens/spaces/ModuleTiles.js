import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Badge from '../../components/Badge.js';
import IconSquare from '../../components/IconSquare.js';
import PressableArea from '../../components/PressableArea.js';
import Typography from '../../components/Typography.js';
import { useTextScale } from '../../hooks/useAppearance.js';
import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useSpace } from '../../hooks/useSpace.js';
import { SIZES, SPACING } from '../../theme/index.js';

const ICON_SIZE = 52;
const MIN_TILE_WIDTH = 80;

function ModuleTile({ feature, width }) {
  const { t } = useTranslation();
  const openRoute = useOpenRoute();
  const { moduleId, iconName, tone, routes, useBadgeCount } = feature;
  const count = useBadgeCount(useSpace().spaceId);
  const label = t(`module.${moduleId}`);
  return (
    <View style={{ width }}>
      <PressableArea
        aria-label={count > 0 ? t('state.withUnreadCount', { label, count }) : label}
        onPress={() => openRoute(routes[0].name)}
        style={styles.tile}
      >
        <IconSquare iconName={iconName} tone={tone} size={ICON_SIZE} />
        <Typography variant="metadata" tone="secondary" align="center" style={styles.label}>
          {label}
        </Typography>
      </PressableArea>
      <View style={styles.badgeArea}>
        <Badge count={count} isOverlay />
      </View>
    </View>
  );
}

export default function ModuleTiles({ features }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = MIN_TILE_WIDTH * Math.max(1, useTextScale() * fontScale);
  const columnCount = Math.max(2, Math.floor((Math.min(width, SIZES.contentWidth) - 2 * SPACING.lg) / tileWidth));
  return (
    <View role="group" aria-label={t('spaces.modules')} style={styles.grid}>
      {features.map((feature) => (
        <ModuleTile key={feature.id} feature={feature} width={`${99.9 / columnCount}%`} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.xs, marginTop: -SPACING.sm },
  tile: { alignItems: 'center', gap: SPACING.xs, paddingTop: SPACING.sm },
  badgeArea: { position: 'absolute', alignSelf: 'center', width: ICON_SIZE + 2 * SPACING.sm },
  label: { fontWeight: '600' },
});
