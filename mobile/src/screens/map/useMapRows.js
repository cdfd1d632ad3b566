import { locationPointDefinition, safeZoneDefinition } from '@porchlight/common/collections';
import { isStalePoint } from '@porchlight/common/location';
import { hasMapAccess } from '@porchlight/common/spaces';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentMinute, useDeviceTimeZone } from '../../hooks/useClock.js';
import { useLoadState } from '../../hooks/useCollection.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useDeviceValue, useDocumentList, useDocumentState, useSession } from '../../hooks/useSession.js';
import { estimateServerTime, getSharingKey } from '../../store/location/sharing.js';
import { selectView } from '../../store/views.js';
import { describePoint } from './describeLocations.js';

/** Like useCollection, but it renders only when a document, isSynced or loadState changes. */
function useStableCollection(spaceId, definition) {
  return {
    documents: useDocumentList((state) => selectView(state, { spaceId, definition }).documents),
    isSynced: useDocumentState((state) => selectView(state, { spaceId, definition }).isSynced),
    loadState: useLoadState(spaceId, definition),
  };
}

/**
 * Returns a row for each member who can share, those with a point first, and a row for each zone, by name.
 * describeMemberRow(row) returns a member's subtitle, so that only the rows on screen are formatted.
 */
export function useMapRows(spaceId) {
  const { t } = useTranslation();
  const session = useSession();
  const { userId } = session;
  const { members, membersById } = useMembers(spaceId);
  const { documents: points, ...pointView } = useStableCollection(spaceId, locationPointDefinition);
  const { documents: zones, loadState } = useStableCollection(spaceId, safeZoneDefinition);
  const isSharing = useDeviceValue(getSharingKey(spaceId))?.isOn;
  const timeZone = useDeviceTimeZone();
  const currentMinute = useCurrentMinute();
  // The server time is sampled again each minute and for each snapshot.
  const { now } = useMemo(
    () => ({ now: estimateServerTime(session), currentMinute, points }),
    [session, currentMinute, points],
  );

  const memberRows = useMemo(() => {
    const pointsByUserId = new Map(points.map((point) => [point.id, point]));
    function createMemberRow(member) {
      const point = pointsByUserId.get(member.userId);
      const isStale = Boolean(point) && isStalePoint(point, now);
      return {
        type: 'member',
        key: `member/${member.userId}`,
        member,
        point,
        isOwn: member.userId === userId,
        isStale,
      };
    }
    return members
      .filter(hasMapAccess)
      .map(createMemberRow)
      .sort((left, right) => Boolean(right.point) - Boolean(left.point));
  }, [members, points, userId, now]);

  const zoneRows = useMemo(
    () =>
      zones
        .map((zone) => ({ type: 'zone', key: `zone/${zone.id}`, zone }))
        .sort((left, right) => left.zone.name.localeCompare(right.zone.name)),
    [zones],
  );

  const unsyncedKey = !pointView.isSynced && (pointView.loadState === 'loading' ? 'state.loading' : 'location.unknown');
  const describeMemberRow = useCallback(
    ({ point, isOwn }) =>
      point
        ? describePoint(point, { zones, now, timeZone })
        : t(unsyncedKey || (isOwn && isSharing ? 'location.locating' : 'location.notSharing')),
    [t, zones, now, timeZone, unsyncedKey, isSharing],
  );

  return { loadState, zones, points, membersById, memberRows, zoneRows, describeMemberRow };
}
