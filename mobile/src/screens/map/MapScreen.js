import { safeZoneDefinition } from '@porchlight/common/collections';
import { fitCamera } from '@porchlight/common/location';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../../components/IconButton.js';
import ScreenLayout from '../../components/layout/ScreenLayout.js';
import { useOverlays } from '../../hooks/useOverlays.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSpace } from '../../hooks/useSpace.js';
import { canWriteDocument } from '../../store/documents.js';
import MapList from './MapList.js';
import OverviewMap from './OverviewMap.js';
import { useMapRows } from './useMapRows.js';
import ZoneFormSheet from './ZoneFormSheet.js';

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
  const { loadState, zones, points, membersById, memberRows, zoneRows, describeMemberRow } = useMapRows(spaceId);
  const [camera, setCamera] = useCamera([...points, ...zones]);
  const canEditZones = canWriteDocument(safeZoneDefinition, membership);
  // editZone reads the camera from a ref, so that moving the camera renders no row.
  const cameraRef = useRef(camera);
  useEffect(() => {
    cameraRef.current = camera;
  }, [camera]);

  const showShapes = useCallback((shapes) => setCamera(fitCamera(shapes)), [setCamera]);
  const editZone = useCallback(
    (zone) => openSheet(ZoneFormSheet, { zone, overviewCamera: cameraRef.current }),
    [openSheet],
  );

  return (
    <ScreenLayout
      title={t('module.map')}
      loadState={loadState}
      actions={canEditZones && <IconButton iconName="add" isFilled label={t('location.newZone')} onPress={editZone} />}
    >
      {MapView && (
        <OverviewMap
          camera={camera}
          memberRows={memberRows}
          zones={zones}
          describeMemberRow={describeMemberRow}
          onShow={showShapes}
        />
      )}
      <MapList
        memberRows={memberRows}
        zoneRows={zoneRows}
        membersById={membersById}
        describeMemberRow={describeMemberRow}
        areZonesLoaded={loadState === 'ready'}
        onShow={MapView ? showShapes : undefined}
        onEditZone={canEditZones ? editZone : undefined}
      />
    </ScreenLayout>
  );
}
