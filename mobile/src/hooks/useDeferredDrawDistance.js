import { useEffect, useState } from 'react';

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;
const SCREEN_TRANSITION_MS = 500;

/** FlashList's drawDistance: 0 while the screen opens, so that rows outside the viewport do not delay visible ones. */
export function useDeferredDrawDistance() {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);
  return drawDistance;
}
