import { MINUTE_MS } from '@porchlight/common/limits';

/**
 * Returns `subscribeToMinutes(onTick)`. onTick is called at each full minute and when the app returns to the
 * foreground. All subscribers share one timer and one lifecycle listener.
 */
export function createMinuteTicker({ clock, lifecycle }) {
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach((onTick) => onTick());
  let timer;
  let stopListening;

  function scheduleTick() {
    timer = setTimeout(handleTick, MINUTE_MS - (clock.now() % MINUTE_MS));
  }

  function handleTick() {
    scheduleTick();
    notifyListeners();
  }

  return function subscribeToMinutes(onTick) {
    if (listeners.size === 0) {
      scheduleTick();
      stopListening = lifecycle.onActiveChange(notifyListeners);
    }
    listeners.add(onTick);
    return () => {
      listeners.delete(onTick);
      if (listeners.size > 0) return;
      clearTimeout(timer);
      stopListening();
    };
  };
}
