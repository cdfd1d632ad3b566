import { getEventLinkParams } from '@porchlight/common/calendar';
import { useCallback } from 'react';
import { useOverlays } from '../../hooks/useOverlays.js';
import OccurrenceSheet from './OccurrenceSheet.js';

export function useOpenOccurrence() {
  const { openSheet } = useOverlays();
  return useCallback((occurrence) => openSheet(OccurrenceSheet, getEventLinkParams(occurrence)), [openSheet]);
}
