import { StyleSheet } from 'react-native';
import Avatar from '../../components/Avatar.js';
import Typography from '../../components/Typography.js';
import { i18n } from '../../i18n/index.js';
import FloatingPill from './FloatingPill.js';

const AVATAR_SIZE = 32;
const AVATAR_GAP = 2;
const MAX_AVATAR_COUNT = 3;

export const MARKER_HEIGHT = 38;

/** Past MAX_AVATAR_COUNT, a marker has one avatar and the count of the other members. */
export const hasAllAvatars = (memberCount) => memberCount <= MAX_AVATAR_COUNT;

export function getMarkerWidth(memberCount) {
  const cellCount = hasAllAvatars(memberCount) ? memberCount : 2;
  return MARKER_HEIGHT + (cellCount - 1) * (AVATAR_SIZE + AVATAR_GAP);
}

/** `rows` are member rows of useMapRows. */
export default function MemberMarker({ rows }) {
  const shownRows = hasAllAvatars(rows.length) ? rows : rows.slice(0, 1);
  const hiddenCount = rows.length - shownRows.length;
  return (
    <FloatingPill style={[styles.marker, { minWidth: getMarkerWidth(rows.length) }]}>
      {shownRows.map(({ key, member, isStale }) => (
        // Without a color, the ring is gray.
        <Avatar key={key} member={isStale ? { ...member, color: null } : member} size={AVATAR_SIZE} />
      ))}
      {hiddenCount > 0 && (
        <Typography variant="chip" maxScale={1.15} align="center" style={styles.hiddenCount}>
          {i18n.t('location.hiddenCount', { hiddenCount })}
        </Typography>
      )}
    </FloatingPill>
  );
}

const styles = StyleSheet.create({
  marker: { height: MARKER_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: AVATAR_GAP, padding: AVATAR_GAP },
  hiddenCount: { flexGrow: 1, paddingRight: AVATAR_GAP },
});
