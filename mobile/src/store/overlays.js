import { createStore } from 'zustand/vanilla';

/** What is drawn above the screens: a stack of sheets, one dialog and one toast. */
export function createOverlayStore() {
  return createStore(() => ({ sheets: [], unsavedSheetIds: [], dialog: null, toast: null, nextId: 1 }));
}

export function openSheet(overlayStore, sheet) {
  overlayStore.setState(({ sheets, nextId }) => ({
    sheets: [...sheets, { ...sheet, id: nextId }],
    nextId: nextId + 1,
  }));
}

/** Starts the closing animation of sheetIds; their host removes them afterwards. */
export function closeSheets(overlayStore, sheetIds) {
  overlayStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (sheetIds.includes(sheet.id) ? { ...sheet, isClosing: true } : sheet)),
  }));
}

/** Until the returned function is called, requestSheetsClose asks before it closes sheetId. */
export function markSheetUnsaved(overlayStore, sheetId) {
  overlayStore.setState(({ unsavedSheetIds }) => ({ unsavedSheetIds: [...unsavedSheetIds, sheetId] }));
  return () =>
    overlayStore.setState(({ unsavedSheetIds }) => ({
      unsavedSheetIds: unsavedSheetIds.filter((id) => id !== sheetId),
    }));
}

/** Closes the matching sheets, after confirmDiscard() if one has unsaved changes. Resolves to false if they stay. */
export async function requestSheetsClose(overlayStore, shouldClose, confirmDiscard) {
  const { sheets, unsavedSheetIds } = overlayStore.getState();
  const sheetIds = sheets.filter((sheet) => !sheet.isClosing && shouldClose(sheet)).map(({ id }) => id);
  if (sheetIds.some((id) => unsavedSheetIds.includes(id)) && !(await confirmDiscard())) return false;
  if (sheetIds.length > 0) closeSheets(overlayStore, sheetIds);
  return true;
}

export function removeSheet(overlayStore, sheetId) {
  overlayStore.setState(({ sheets }) => ({ sheets: sheets.filter(({ id }) => id !== sheetId) }));
}

export function selectTopmostSheetId({ sheets }) {
  return sheets.filter(({ isClosing }) => !isClosing).at(-1)?.id;
}

export function selectIsSheetClosing({ sheets }, sheetId) {
  return sheets.some(({ id, isClosing }) => id === sheetId && isClosing);
}

export function clearOverlays(overlayStore) {
  overlayStore.getState().dialog?.onAnswer(false);
  overlayStore.setState({ sheets: [], toast: null });
}

/** `toast` is `{ message, tone: 'success' | 'error' | 'information', actionLabel?, onAction? }`. */
export function showToast(overlayStore, toast) {
  overlayStore.setState(({ nextId }) => ({ toast: { tone: 'information', ...toast, id: nextId }, nextId: nextId + 1 }));
}

export function hideToast(overlayStore) {
  overlayStore.setState({ toast: null });
}

/** `dialog` is `{ title, message, confirmLabel, cancelLabel?, iconName?, isDestructive? }`. Resolves to the answer. */
export function requestConfirmation(overlayStore, dialog) {
  overlayStore.getState().dialog?.onAnswer(false);
  return new Promise((resolve) => {
    function onAnswer(isConfirmed) {
      overlayStore.setState({ dialog: null });
      resolve(isConfirmed);
    }
    overlayStore.setState({ dialog: { ...dialog, onAnswer } });
  });
}
