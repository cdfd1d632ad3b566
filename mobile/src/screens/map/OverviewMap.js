import { offsetPosition } from '@porchlight/common/location';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useServices } from '../../hooks/useRuntime.js';
import { RADII, SPACING } from '../../theme/index.js';
import MapFrame from './MapFrame.js';

const WINDOW_HEIGHT_RATIO = 0.36;

function FloatingPill({ style, children }) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.card, borderColor: palette.border }, style]}>{children}</View>
  );
}

/** The name sits on the circle's northern edge, where it hides no member at the center. */
function createZoneMarker(zone) {
  return {
    id: `zone/${zone.id}`,
    ...offsetPosition(zone, { northM: zone.radiusM }),
    label: zone.name,
    content: (
      <View style={styles.zoneMarker}>
        <FloatingPill style={styles.zoneLabel}>
          <Typography variant="badge" numberOfLines={1} maxScale={1.3}>
            {zone.name}
          </Typography>
        </FloatingPill>
      </View>
    ),
  };
}

function createMemberMarker({ key, member, point, isStale, subtitle }) {
  return {
    id: key,
    lat: point.lat,
    lng: point.lng,
    label: `${member.displayName}, ${subtitle}`,
    content: (
      <FloatingPill style={styles.pin}>
        {/* Without a color, the ring is grey. */}
        <Avatar member={isStale ? { ...member, color: null } : member} size={32} />
      </FloatingPill>
    ),
  };
}

export default function OverviewMap({ camera, memberRows, zones, onShowAll }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { height } = useWindowDimensions();
  const markers = [...zones.map(createZoneMarker), ...memberRows.filter(({ point }) => point).map(createMemberMarker)];
  return (
    <MapFrame style={[styles.frame, { height: height * WINDOW_HEIGHT_RATIO }]}>
      <MapView label={t('location.mapLabel')} camera={camera} markers={markers} circles={zones} />
      <FloatingPill style={styles.showAllButton}>
        <IconButton iconName="scan-outline" size={20} label={t('location.showAll')} onPress={onShowAll} />
      </FloatingPill>
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  pill: { borderRadius: RADII.pill, borderWidth: 1 },
  pin: { padding: 2 },
  zoneMarker: { paddingBottom: SPACING.xl },
  zoneLabel: { maxWidth: 130, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  showAllButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
