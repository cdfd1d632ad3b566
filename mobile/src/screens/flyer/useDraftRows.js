import { matchScanDrafts } from '@porchlight/common/flyer';
import { useCallback, useMemo, useState } from 'react';

/**
 * Returns a row `{ draft, match, selected, updatedEvent }` for each draft. A choice is 'skip', 'add' or 'update'; until
 * the user makes one, it follows the draft's match with the live calendar.
 */
export function useDraftRows(initialDrafts, events, { timeZone, today }) {
  const [drafts, setDrafts] = useState(initialDrafts);
  const [choicesById, setChoicesById] = useState({});
  const matches = useMemo(
    () => matchScanDrafts(drafts, events, { timeZone, today }),
    [drafts, events, timeZone, today],
  );
  const rows = useMemo(
    () =>
      drafts.map((draft) => {
        const match = matches.get(draft.id);
        const choice = choicesById[draft.id] ?? (match?.isSelected === false ? 'skip' : 'update');
        const updatedEvent = match?.kind === 'moved' && choice === 'update' ? match.event : undefined;
        return { draft, match, selected: choice !== 'skip', updatedEvent };
      }),
    [drafts, matches, choicesById],
  );

  const setChoice = useCallback((ids, choice) => {
    setChoicesById((choices) => ({ ...choices, ...Object.fromEntries(ids.map((id) => [id, choice])) }));
  }, []);
  const replaceDrafts = useCallback((newDrafts) => {
    const draftsById = new Map(newDrafts.map((draft) => [draft.id, draft]));
    setDrafts((currentDrafts) => currentDrafts.map((draft) => draftsById.get(draft.id) ?? draft));
  }, []);

  return { rows, setChoice, replaceDrafts, hasEdits: drafts !== initialDrafts };
}
