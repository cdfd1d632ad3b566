import { useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SheetContext } from '../../context/contexts.js';
import SpaceProvider from '../../context/SpaceProvider.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { closeSheets, removeSheet, selectTopmostSheetId } from '../../store/overlays.js';
import CoveredLayer from './CoveredLayer.js';
import { SHEET_ANIMATION } from './Sheet.js';

function SheetLayer({ sheet, isTopmost }) {
  const { overlayStore } = useRuntime();
  const { id, Component, props, spaceId, isClosing = false } = sheet;
  const sheetContext = useMemo(
    () => ({ isClosing, isTopmost, closeSheet: () => closeSheets(overlayStore, (openSheet) => openSheet.id === id) }),
    [overlayStore, id, isClosing, isTopmost],
  );

  useEffect(() => {
    if (!isClosing) return undefined;
    const timer = setTimeout(() => removeSheet(overlayStore, id), SHEET_ANIMATION.duration);
    return () => clearTimeout(timer);
  }, [overlayStore, id, isClosing]);

  const content = <Component {...props} />;
  return (
    <CoveredLayer isCovered={!isTopmost}>
      <SheetContext value={sheetContext}>
        {spaceId ? <SpaceProvider spaceId={spaceId}>{content}</SpaceProvider> : content}
      </SheetContext>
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
