import { locationPointDefinition, safeZoneDefinition } from '@porchlight/common/collections';
import { isStalePoint } from '@porchlight/common/location';
import { hasMapAccess } from '@porchlight/common/spaces';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useDeviceValue, useSession } from '../../hooks/useSession.js';
import { estimateServerTime, getSharingKey } from '../../store/location/sharing.js';
import { describePoint, describeZone } from './describeLocations.js';

/** Returns a row for each member who can share, those with a point first, and a row for each zone, by name. */
export function useMapRows(spaceId) {
  const { t } = useTranslation();
  const session = useSession();
  const { members, membersById } = useMembers(spaceId);
  const pointView = useCollection(spaceId, locationPointDefinition);
  const { documents: zones, loadState } = useCollection(spaceId, safeZoneDefinition);
  const isSharing = useDeviceValue(getSharingKey(spaceId))?.isOn;
  const timeZone = useDeviceTimeZone();
  // Renders again each minute, so that ages advance.
  useCurrentMinute();
  const now = estimateServerTime(session);

  function describeMissingPoint(isOwn) {
    if (!pointView.isSynced) return t(pointView.loadState === 'loading' ? 'state.loading' : 'location.unknown');
    return t(isOwn && isSharing ? 'location.locating' : 'location.notSharing');
  }

  function createMemberRow(member) {
    const point = pointView.documentsById.get(member.userId);
    const isOwn = member.userId === session.userId;
    return {
      type: 'member',
      key: `member/${member.userId}`,
      member,
      point,
      isOwn,
      isStale: Boolean(point) && isStalePoint(point, now),
      subtitle: point ? describePoint(point, { zones, now, timeZone }) : describeMissingPoint(isOwn),
    };
  }

  const createZoneRow = (zone) => ({
    type: 'zone',
    key: `zone/${zone.id}`,
    zone,
    watchesUser: zone.watchedUserIds.includes(session.userId),
    subtitle: describeZone(zone, { membersById, userId: session.userId }),
  });

  return {
    loadState,
    zones,
    points: pointView.documents,
    memberRows: members
      .filter(hasMapAccess)
      .map(createMemberRow)
      .sort((left, right) => Boolean(right.point) - Boolean(left.point)),
    zoneRows: zones.map(createZoneRow).sort((left, right) => left.zone.name.localeCompare(right.zone.name)),
  };
}
