import { applyDraftChoice, matchScanDrafts } from '@porchlight/common/flyer';
import { useCallback, useMemo, useState } from 'react';

/** Returns a row `{ draft, match, selected, updatedEvent }` for each draft, matched against the live calendar. */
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
        return { draft, match, ...applyDraftChoice(match, choicesById[draft.id]) };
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
