import { groupNearbyPositions, offsetPosition } from '@porchlight/common/location';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Avatar from '../../components/Avatar.js';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { usePalette } from '../../hooks/useAppearance.js';
import { useServices } from '../../hooks/useRuntime.js';
import { i18n } from '../../i18n/index.js';
import { RADII, SPACING } from '../../theme/index.js';
import MapFrame from './MapFrame.js';

const WINDOW_HEIGHT_RATIO = 0.36;
const CLUSTER_DISTANCE_M = 40;
const MAX_AVATARS_PER_MARKER = 3;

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

/** Members within CLUSTER_DISTANCE_M share a marker, so that no marker hides another. */
function createMemberMarker(rows) {
  const [{ lat, lng }] = rows;
  const hiddenCount = rows.length - MAX_AVATARS_PER_MARKER;
  return {
    id: rows.map(({ key }) => key).join(),
    lat,
    lng,
    label: rows.map(({ member, subtitle }) => `${member.displayName}, ${subtitle}`).join('; '),
    content: (
      <FloatingPill style={styles.pin}>
        {rows.slice(0, MAX_AVATARS_PER_MARKER).map(({ key, member, isStale }) => (
          // Without a color, the ring is grey.
          <Avatar key={key} member={isStale ? { ...member, color: null } : member} size={32} />
        ))}
        {hiddenCount > 0 && (
          <Typography variant="chip" maxScale={1.3} style={styles.hiddenCount}>
            {i18n.t('location.hiddenCount', { hiddenCount })}
          </Typography>
        )}
      </FloatingPill>
    ),
  };
}

export default function OverviewMap({ camera, memberRows, zones, onShowAll }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { height } = useWindowDimensions();
  const locatedRows = memberRows.flatMap((row) => (row.point ? [{ ...row.point, ...row }] : []));
  const markers = [
    ...zones.map(createZoneMarker),
    ...groupNearbyPositions(locatedRows, CLUSTER_DISTANCE_M).map(createMemberMarker),
  ];
  return (
    <MapFrame style={[styles.frame, { height: height * WINDOW_HEIGHT_RATIO }]}>
      <MapView label={t('location.mapLabel')} camera={camera} markers={markers} circles={zones} />
      {markers.length > 0 ? (
        <FloatingPill style={styles.showAllButton}>
          <IconButton iconName="scan-outline" size={20} label={t('location.showAll')} onPress={onShowAll} />
        </FloatingPill>
      ) : (
        <FloatingPill style={styles.emptyHint}>
          <Typography variant="secondary" align="center">
            {t('location.emptyMap')}
          </Typography>
        </FloatingPill>
      )}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  pill: { borderRadius: RADII.pill, borderWidth: 1 },
  pin: { flexDirection: 'row', alignItems: 'center', gap: 2, padding: 2 },
  hiddenCount: { paddingHorizontal: SPACING.xs },
  emptyHint: { alignSelf: 'center', margin: SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  zoneMarker: { paddingBottom: SPACING.xl },
  zoneLabel: { maxWidth: 130, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  showAllButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
