import { useContext } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { SessionContext } from '../context/contexts.js';
import { selectDeviceValue } from '../store/deviceValues.js';

export function useSession() {
  return useContext(SessionContext);
}

/** Selects from the loaded views. The selector must return a stable value. */
export function useDocumentState(selector) {
  return useStore(useSession().documentStore, selector);
}

/** Like useDocumentState, for a selector that builds a new array of stable elements. */
export function useDocumentList(selector) {
  return useDocumentState(useShallow(selector));
}

export function useSyncStatus(selector) {
  return useStore(useSession().syncStatusStore, selector);
}

export function useDeviceValue(key) {
  return useStore(useSession().deviceStore, (state) => selectDeviceValue(state, key));
}
