import { useState } from 'react';
import { useDescribeError } from './useDescribeError.js';
import { useOverlays } from './useOverlays.js';

/** Wraps an action that can fail, outside a form. Returns `[runAction, isRunning]`; a failure shows as a toast. */
export function useAction(action) {
  const describeError = useDescribeError();
  const { showToast } = useOverlays();
  const [isRunning, setIsRunning] = useState(false);

  async function runAction(...args) {
    try {
      const result = action(...args);
      // A synchronous action, such as a tick, renders nothing here.
      setIsRunning(Boolean(result?.then));
      await result;
    } catch (error) {
      showToast(describeError(error), 'error');
    } finally {
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
