import { useOpenRoute } from '../../hooks/useOpenRoute.js';
import { useCloseSheet } from '../../hooks/useOverlays.js';
import { useSession } from '../../hooks/useSession.js';
import { waitForSpace } from '../../store/spaces.js';

/** Returns a function that closes the sheet and opens a space that the user has just created or joined. */
export function useEnterSpace() {
  const session = useSession();
  const openRoute = useOpenRoute();
  const closeSheet = useCloseSheet();
  return async ({ spaceId }) => {
    const hasArrived = await waitForSpace(session, spaceId);
    closeSheet();
    if (hasArrived) openRoute('SpaceHome', { spaceId });
  };
}
