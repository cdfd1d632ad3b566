import { memo, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SheetContext } from '../../context/contexts.js';
import SpaceProvider from '../../context/SpaceProvider.js';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import {
  closeSheets,
  markSheetUnsaved,
  removeSheet,
  requestSheetsClose,
  selectTopmostSheetId,
} from '../../store/overlays.js';
import CoveredLayer from './CoveredLayer.js';
import { SHEET_ANIMATION } from './Sheet.js';

/** Its context never changes, so covering or closing a sheet does not render its form again. */
const SheetContent = memo(function SheetContent({ sheetId, Component, props, spaceId }) {
  const { overlayStore } = useRuntime();
  const confirmDiscard = useConfirmDiscard();
  const sheetContext = useMemo(
    () => ({
      sheetId,
      closeSheet: () => closeSheets(overlayStore, [sheetId]),
      requestClose: () => requestSheetsClose(overlayStore, ({ id }) => id === sheetId, confirmDiscard),
      markUnsaved: () => markSheetUnsaved(overlayStore, sheetId),
    }),
    [overlayStore, sheetId, confirmDiscard],
  );
  const content = <Component {...props} />;
  return (
    <SheetContext value={sheetContext}>
      {spaceId ? <SpaceProvider spaceId={spaceId}>{content}</SpaceProvider> : content}
    </SheetContext>
  );
});

function SheetLayer({ sheet: { id, Component, props, spaceId, isClosing }, isTopmost }) {
  const { overlayStore } = useRuntime();
  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => removeSheet(overlayStore, id), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [overlayStore, id, isClosing]);

  return (
    <CoveredLayer isCovered={!isTopmost}>
      <SheetContent sheetId={id} Component={Component} props={props} spaceId={spaceId} />
    </CoveredLayer>
  );
}

/** Draws the open sheets above `children`. */
export default function SheetHost({ children }) {
  const { overlayStore } = useRuntime();
  const sheets = useStore(overlayStore, (state) => state.sheets);
  const topmostSheetId = useStore(overlayStore, selectTopmostSheetId);
  return (
    <View style={styles.host}>
      <CoveredLayer isCovered={topmostSheetId !== undefined}>{children}</CoveredLayer>
      {sheets.map((sheet) => (
        <SheetLayer key={sheet.id} sheet={sheet} isTopmost={sheet.id === topmostSheetId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ host: { flex: 1 } });
