import { useAction } from '../../hooks/useAction.js';
import { useOverlays } from '../../hooks/useOverlays.js';

/** Like useAction, for an action that cannot be undone: it runs only if the user confirms `dialog`. */
export function useConfirmedAction(dialog, action) {
  const { requestConfirmation } = useOverlays();
  const [runAction, isRunning] = useAction(action);

  async function confirmAction() {
    if (await requestConfirmation({ isDestructive: true, ...dialog })) await runAction();
  }

  return [confirmAction, isRunning];
}
