import { useCallback, useEffect, useMemo, useState } from 'react';

const HOLD_DURATION_MS = 600;
const NO_HELD_ITEMS = new Map();

/**
 * Splits `items` into the upper (unchecked) and lower (checked) section. After `holdItem(item)`, the item stays in its
 * section until HOLD_DURATION_MS after the last call, so that its tick is seen and no row moves between quick taps.
 */
export function useItemSections(items) {
  const [heldValuesById, setHeldValuesById] = useState(NO_HELD_ITEMS);

  useEffect(() => {
    if (heldValuesById === NO_HELD_ITEMS) return undefined;
    const timer = setTimeout(() => setHeldValuesById(NO_HELD_ITEMS), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [heldValuesById]);

  const holdItem = useCallback(
    ({ id, checked }) => setHeldValuesById((heldValues) => new Map([[id, checked], ...heldValues])),
    [],
  );

  return useMemo(() => {
    const isLower = ({ id, checked }) => heldValuesById.get(id) ?? checked;
    return { upperItems: items.filter((item) => !isLower(item)), lowerItems: items.filter(isLower), holdItem };
  }, [items, heldValuesById, holdItem]);
}
