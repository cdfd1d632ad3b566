import { clusterPositions, offsetPosition } from '@porchlight/common/location';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import IconButton from '../../components/IconButton.js';
import Typography from '../../components/Typography.js';
import { useServices } from '../../hooks/useRuntime.js';
import { RADII, SPACING } from '../../theme/index.js';
import { formatNames } from './describeLocations.js';
import FloatingPill from './FloatingPill.js';
import MapFrame from './MapFrame.js';
import MemberMarker, { getMarkerWidth, hasAllAvatars, MARKER_HEIGHT } from './MemberMarker.js';

const WINDOW_HEIGHT_RATIO = 0.36;

/** The name is at the circle's northern edge, where it hides no member at the center. */
function createZoneMarker(zone) {
  return {
    id: `zone/${zone.id}`,
    ...offsetPosition(zone, { northM: zone.radiusM }),
    label: zone.name,
    content: (
      <View collapsable={false} style={styles.zoneMarker}>
        <FloatingPill style={styles.zoneLabel}>
          <Typography variant="badge" numberOfLines={1} maxScale={1.3}>
            {zone.name}
          </Typography>
        </FloatingPill>
      </View>
    ),
  };
}

/** Returns the visible span from south to north, which is camera.spanM until the map reports another. */
function useVisibleSpan(camera) {
  const [report, setReport] = useState(null);
  return [report?.camera === camera ? report.spanM : camera.spanM, (spanM) => setReport({ camera, spanM })];
}

/** onShow(shapes) moves the camera. */
function OverviewMap({ camera, memberRows, zones, describeMemberRow, onShow }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO;
  const [spanM, setSpanM] = useVisibleSpan(camera);
  const metersPerPixel = spanM / height;
  const positions = memberRows.flatMap((row) => (row.point ? { lat: row.point.lat, lng: row.point.lng, row } : []));

  function createMemberMarker(cluster) {
    const rows = cluster.positions.map(({ row }) => row);
    return {
      // Android redraws a marker's bitmap only after a layout, so a change of color needs a new id.
      id: rows.map(({ key, member, isStale }) => `${key}/${isStale || member.color}`).join(),
      lat: cluster.lat,
      lng: cluster.lng,
      label: hasAllAvatars(rows.length)
        ? rows.map((row) => `${row.member.displayName}, ${describeMemberRow(row)}`).join('; ')
        : formatNames(rows.map(({ member }) => member.displayName)),
      content: <MemberMarker rows={rows} />,
      onPress: () => onShow(cluster.positions),
    };
  }

  const clusters = clusterPositions(positions, {
    heightM: MARKER_HEIGHT * metersPerPixel,
    getWidthM: (memberCount) => getMarkerWidth(memberCount) * metersPerPixel,
  });
  const markers = [...zones.map(createZoneMarker), ...clusters.map(createMemberMarker)];
  return (
    <MapFrame style={[styles.frame, { height }]}>
      <MapView
        label={t('location.mapLabel')}
        camera={camera}
        markers={markers}
        circles={zones}
        onSpanChange={setSpanM}
      />
      {markers.length > 0 ? (
        <FloatingPill style={styles.showAllButton}>
          <IconButton
            iconName="scan-outline"
            size={20}
            label={t('location.showAll')}
            onPress={() => onShow([...positions, ...zones])}
          />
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

export default memo(OverviewMap);

const styles = StyleSheet.create({
  frame: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  emptyHint: {
    alignSelf: 'center',
    borderRadius: RADII.lg,
    margin: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  zoneMarker: { paddingBottom: SPACING.xl },
  zoneLabel: { maxWidth: 130, paddingHorizontal: SPACING.sm, paddingVertical: 2 },
  showAllButton: { position: 'absolute', top: SPACING.sm, right: SPACING.sm },
});
