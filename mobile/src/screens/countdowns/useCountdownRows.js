import { countdownDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useToday } from '../../hooks/useClock.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useSpace } from '../../hooks/useSpace.js';
import { getCountdownRows } from '../../store/countdowns.js';

export function useCountdownRows() {
  const { spaceId, space } = useSpace();
  const { documents, loadState } = useCollection(spaceId, countdownDefinition);
  const today = useToday(space.timeZone);
  return { rows: useMemo(() => getCountdownRows(documents, today), [documents, today]), loadState };
}
