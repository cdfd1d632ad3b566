import { createStore } from 'zustand/vanilla';

/** What is drawn above the screens: a stack of sheets, one dialog and one toast. */
export function createOverlayStore() {
  return createStore(() => ({ sheets: [], dialog: null, toast: null, nextId: 1 }));
}

export function openSheet(overlayStore, sheet) {
  overlayStore.setState(({ sheets, nextId }) => ({
    sheets: [...sheets, { ...sheet, id: nextId }],
    nextId: nextId + 1,
  }));
}

/** Starts the closing animation of the matching sheets; their host removes them afterwards. */
export function closeSheets(overlayStore, shouldClose) {
  overlayStore.setState(({ sheets }) => ({
    sheets: sheets.map((sheet) => (shouldClose(sheet) ? { ...sheet, isClosing: true } : sheet)),
  }));
}

export function removeSheet(overlayStore, sheetId) {
  overlayStore.setState(({ sheets }) => ({ sheets: sheets.filter(({ id }) => id !== sheetId) }));
}

export function selectTopmostSheetId({ sheets }) {
  return sheets.filter(({ isClosing }) => !isClosing).at(-1)?.id;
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
