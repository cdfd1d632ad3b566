import { FlashList } from '@shopify/flash-list';
import { useEffect, useState } from 'react';

/** FlashList's default on a phone. */
const DRAW_DISTANCE = 250;
const SCREEN_TRANSITION_MS = 500;

/** A FlashList that mounts no row outside the viewport while its screen opens, so that the visible ones come sooner. */
export default function ScreenList(listProps) {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(DRAW_DISTANCE), SCREEN_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, []);
  return <FlashList drawDistance={drawDistance} {...listProps} />;
}
