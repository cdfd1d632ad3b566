import { isModuleAvailable } from '@porchlight/common/modules';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import PageBackground from '../components/layout/PageBackground.js';
import ScreenLayout from '../components/layout/ScreenLayout.js';
import SpaceProvider from '../context/SpaceProvider.js';
import { useDocumentState } from '../hooks/useSession.js';
import { useSpace } from '../hooks/useSpace.js';
import { selectSpaceAccess } from '../store/spaces.js';

/** Returns to the home of spaceId, or to Space list without one. */
function Redirect({ spaceId }) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    if (spaceId) navigation.popTo('Space', { spaceId, screen: 'SpaceHome' });
    else navigation.popTo('SpaceList');
  }, [navigation, isFocused, spaceId]);
  return <PageBackground />;
}

function RouteGuard({ moduleId, isAllowed = () => true, children }) {
  const spaceContext = useSpace();
  const canOpen = (!moduleId || isModuleAvailable(moduleId, spaceContext)) && isAllowed(spaceContext);
  return canOpen ? children : <Redirect spaceId={spaceContext.spaceId} />;
}

/** Provides the space to a screen, and leaves the screen when the user loses the space, the module or the role. */
export default function SpaceGuard({ spaceId, ...routeGuardProps }) {
  const { t } = useTranslation();
  const isDenied = useDocumentState((state) => selectSpaceAccess(state, spaceId) === 'denied');
  const fallback = isDenied ? <Redirect /> : <ScreenLayout title={t('state.loading')} loadState="loading" />;
  return (
    <SpaceProvider key={spaceId} spaceId={spaceId} fallback={fallback}>
      <RouteGuard {...routeGuardProps} />
    </SpaceProvider>
  );
}
