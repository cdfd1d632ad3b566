import { useLinkTo } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDocumentState, useSession } from '../../hooks/useSession.js';
import { getLastSpaceId, selectSpaceAccess } from '../../store/spaces.js';
import { selectUser } from '../../store/users.js';

function selectChildProfileSpaceId(state) {
  const spaceId = selectUser(state)?.childProfileSpaceId;
  return spaceId && selectSpaceAccess(state, spaceId) === 'granted' ? spaceId : null;
}

/** A child profile has exactly one space, so a newly paired device opens it instead of Space list. */
export default function PairedDeviceRedirect() {
  const session = useSession();
  const linkTo = useLinkTo();
  const spaceId = useDocumentState(selectChildProfileSpaceId);
  useEffect(() => {
    if (spaceId && !getLastSpaceId(session)) linkTo(`/spaces/${spaceId}/home`);
  }, [session, linkTo, spaceId]);
  return null;
}
