import { getCompletionErrorCode } from '@porchlight/common/chores';
import { isAdultRole } from '@porchlight/common/spaces';
import { useAction } from '../../hooks/useAction.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { setChoreDone } from '../../store/chores.js';
import { AppError } from '../../store/errors.js';

/** Returns `toggleChore(chore)`. A completion that the server would reject is explained instead of queued. */
export function useToggleChore(dayContext) {
  const session = useSession();
  const { haptics, clock } = useServices();
  const isAdult = isAdultRole(useSpace().membership.role);
  const [toggleChore] = useAction((chore) => {
    const isDone = chore.status !== 'done';
    const mutation = { fields: {}, editedAt: clock.now() };
    const errorCode = isDone && getCompletionErrorCode(chore, { mutation, isAdult }, dayContext);
    if (errorCode) throw new AppError(errorCode);
    haptics.playTick();
    setChoreDone(session, chore, { isDone });
  });
  return toggleChore;
}
