import { dequal } from 'dequal';
import { useMemo, useSyncExternalStore } from 'react';
import { createStore } from 'zustand/vanilla';
import { useSession } from '../../hooks/useSession.js';
import { getListContent } from '../../store/shopping.js';

/** Not a valid document id. */
const CHECKED_HEADER_ID = '_checkedHeader';
const HOLD_DURATION_MS = 600;

/** Reuses each unchanged row, because FlashList compares rows by identity. Returns previousRows if all are equal. */
function buildRows(items, heldValuesById, previousRows) {
  const previousRowsById = new Map();
  for (const row of previousRows) previousRowsById.set(row.id, row);
  function getRow(id, type, count) {
    const row = previousRowsById.get(id);
    return row?.type === type && row.count === count ? row : { id, type, count };
  }
  const uncheckedRows = [];
  const checkedRows = [];
  for (const { id, checked } of items) {
    if (heldValuesById.get(id) ?? checked) checkedRows.push(getRow(id, 'checked'));
    else uncheckedRows.push(getRow(id, 'unchecked'));
  }
  const headerRows = checkedRows.length > 0 ? [getRow(CHECKED_HEADER_ID, 'header', checkedRows.length)] : [];
  const rows = uncheckedRows.concat(headerRows, checkedRows);
  return dequal(rows, previousRows) ? previousRows : rows;
}

function createRowSource(session, list) {
  const holdStore = createStore(() => new Map());
  let snapshot = { rows: [] };
  let releaseTimer;
  return {
    getRows() {
      const { items } = getListContent(session, list);
      const heldValuesById = holdStore.getState();
      if (items !== snapshot.items || heldValuesById !== snapshot.heldValuesById)
        snapshot = { items, heldValuesById, rows: buildRows(items, heldValuesById, snapshot.rows) };
      return snapshot.rows;
    },

    subscribeToRows(onChange) {
      const unsubscribers = [session.documentStore.subscribe(onChange), holdStore.subscribe(onChange)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },

    holdItem({ id, checked }) {
      // The item is already in that section, so subscribers need no notification.
      if (!holdStore.getState().has(id)) holdStore.getState().set(id, checked);
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(() => holdStore.setState(new Map(), true), HOLD_DURATION_MS);
    },
  };
}

/**
 * Returns `rows`, each `{ id, type }`: the 'unchecked' ones, a 'header' with a `count`, then the 'checked' ones. After
 * `holdItem(item)`, the item stays in its section until HOLD_DURATION_MS after the last call, so that its tick is seen
 * and no row moves between quick taps.
 */
export function useListRows(list) {
  const session = useSession();
  const { getRows, subscribeToRows, holdItem } = useMemo(() => createRowSource(session, list), [session, list]);
  return { rows: useSyncExternalStore(subscribeToRows, getRows), holdItem };
}
