import { NavigationRouteContext } from '@react-navigation/native';
import { useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { SheetContext } from '../context/contexts.js';
import { i18n } from '../i18n/index.js';
import { openSheet, requestConfirmation, selectIsSheetClosing, showToast } from '../store/overlays.js';
import { useRuntime } from './useRuntime.js';
import { useSpace } from './useSpace.js';

/**
 * `openSheet(Component, props)` mounts a component that renders Sheet or FormSheet, inside the caller's space.
 * Its props are fixed when it opens, so a sheet that shows live data subscribes to it.
 */
export function useOverlays() {
  const { overlayStore } = useRuntime();
  const spaceId = useSpace()?.spaceId;
  const routeKey = useContext(NavigationRouteContext)?.key;
  return useMemo(
    () => ({
      openSheet(Component, props = {}) {
        // A sheet avoids the keyboard only for its own inputs, so one that is already open would cover it.
        Keyboard.dismiss();
        openSheet(overlayStore, { Component, props, spaceId, routeKey });
      },
      showToast: (message, tone = 'success') => showToast(overlayStore, { message, tone }),
      showUndoToast: (message, onAction) =>
        showToast(overlayStore, { message, actionLabel: i18n.t('action.undo'), onAction }),
      requestConfirmation: (dialog) => requestConfirmation(overlayStore, dialog),
    }),
    [overlayStore, spaceId, routeKey],
  );
}

/** Returns the function that closes the enclosing sheet without asking. */
export function useCloseSheet() {
  return useContext(SheetContext).closeSheet;
}

/** True during the closing animation of the enclosing sheet. */
export function useIsSheetClosing() {
  const { sheetId } = useContext(SheetContext);
  return useStore(useRuntime().overlayStore, (state) => selectIsSheetClosing(state, sheetId));
}

/**
 * Follows `value`, which must be stable between renders, until the enclosing sheet starts to close. The sheet then does
 * not react to the edit that it has just saved.
 */
export function useValueBeforeClosing(value) {
  const [shownValue, setShownValue] = useState(value);
  const isClosing = useIsSheetClosing();
  if (!isClosing && shownValue !== value) setShownValue(value);
  return shownValue;
}
