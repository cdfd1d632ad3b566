import { useContext } from 'react';
import { useStore } from 'zustand';
import { RuntimeContext } from '../context/contexts.js';

export function useRuntime() {
  return useContext(RuntimeContext);
}

export function useServices() {
  return useRuntime().services;
}

/** Selects from the device-wide settings: themeMode, textScale and language. */
export function useAppState(selector) {
  return useStore(useRuntime().appStore, selector);
}
