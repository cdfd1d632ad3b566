import { safeZoneDefinition } from '@porchlight/common/collections';
import { fitCamera } from '@porchlight/common/location';
import { FlashList } from '@shopify/flash-list';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState.js';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useContentPadding } from '../../hooks/useContentPadding.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import ListHeading from '../chores/ListHeading.js';
import MemberLocationRow from './MemberLocationRow.js';
import OverviewMap from './OverviewMap.js';
import SharingPanel from './SharingPanel.js';
import { useMapRows } from './useMapRows.js';
import ZoneFormSheet from './ZoneFormSheet.js';
import ZoneRow from './ZoneRow.js';

/** Fits the map again when a shape appears or disappears, but not when one moves, which would undo the user's pan. */
function useCamera(shapes) {
  const shapeIds = shapes
    .map(({ id }) => id)
    .sort()
    .join();
  const [camera, setCamera] = useState(() => fitCamera(shapes));
  const [fittedShapeIds, setFittedShapeIds] = useState(shapeIds);
  if (fittedShapeIds !== shapeIds) {
    setFittedShapeIds(shapeIds);
    setCamera(fitCamera(shapes));
  }
  return [camera, setCamera];
}

export default function MapScreen() {
  const { t } = useTranslation();
  const { spaceId, membership } = useSpace();
  const { MapView } = useServices();
  const { openSheet } = useOverlays();
  const contentPadding = useContentPadding();
  const { loadState, zones, points, memberRows, zoneRows } = useMapRows(spaceId);
  const shapes = [...points, ...zones];
  const [camera, setCamera] = useCamera(shapes);
  const canEditZones = canWriteDocument(safeZoneDefinition, membership);

  const showShape = useCallback((shape) => setCamera(fitCamera([shape])), [setCamera]);
  const editZone = useCallback(
    (zone) => openSheet(ZoneFormSheet, { zone, overviewCamera: camera }),
    [openSheet, camera],
  );
  const handleShow = MapView ? showShape : undefined;
  const handleEdit = canEditZones ? editZone : undefined;

  function renderRow({ item: { type, key: _key, ...rowProps } }) {
    if (type === 'heading') return <ListHeading {...rowProps} />;
    if (type === 'member') return <MemberLocationRow {...rowProps} onShow={handleShow} />;
    return <ZoneRow {...rowProps} onShow={handleShow} onEdit={handleEdit} />;
  }

  return (
    <ScreenLayout
      title={t('module.map')}
      loadState={loadState}
      actions={
        canEditZones && <IconButton iconName="add" isFilled label={t('location.newZone')} onPress={handleEdit} />
      }
    >
      {MapView && (
        <OverviewMap
          camera={camera}
          memberRows={memberRows}
          zones={zones}
          onShowAll={() => setCamera(fitCamera(shapes))}
        />
      )}
      <FlashList
        data={[
          { type: 'heading', key: 'members', title: t('location.people') },
          ...memberRows,
          { type: 'heading', key: 'zones', title: t('location.zones') },
          ...zoneRows,
        ]}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListHeaderComponent={<SharingPanel />}
        ListFooterComponent={
          zones.length === 0 && loadState === 'ready' ? (
            <EmptyState
              iconName="shield-checkmark-outline"
              title={t('location.noZones')}
              message={t(canEditZones ? 'location.noZonesForOwner' : 'location.noZonesForMember')}
              actionLabel={t('location.addZone')}
              onAction={handleEdit}
            />
          ) : null
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={contentPadding}
      />
    </ScreenLayout>
  );
}
