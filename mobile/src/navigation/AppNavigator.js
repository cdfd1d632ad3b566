import { DarkTheme, DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useReducedMotion } from 'react-native-reanimated';
import FeatureSlot from '../components/FeatureSlot.js';
import SheetHost from '../components/overlays/SheetHost.js';
import { FeatureContext } from '../context/contexts.js';
import { usePalette } from '../hooks/useAppearance.js';
import { useConfirmDiscard } from '../hooks/useConfirmDiscard.js';
import { useRuntime } from '../hooks/useRuntime.js';
import { useDocumentState, useSession } from '../hooks/useSession.js';
import CompleteProfileScreen from '../screens/authentication/CompleteProfileScreen.js';
import { requestSheetsClose } from '../store/overlays.js';
import { selectIsProfileMissing } from '../store/users.js';
import { createLinking } from './createLinking.js';
import EntryPrompts from './EntryPrompts.js';
import { FEATURES, getRoutes } from './features/index.js';
import SpaceGuard from './SpaceGuard.js';
import SpaceTabs from './SpaceTabs.js';

const Stack = createNativeStackNavigator();

function renderScreen({ name, getComponent }) {
  return <Stack.Screen key={name} name={name} getComponent={getComponent} />;
}

function renderSpaceScreen({ name, getComponent, moduleId, isAllowed }) {
  const renderLayout = ({ route, children }) => (
    <SpaceGuard spaceId={route.params.spaceId} moduleId={moduleId} isAllowed={isAllowed}>
      {children}
    </SpaceGuard>
  );
  return <Stack.Screen key={name} name={name} getComponent={getComponent} layout={renderLayout} />;
}

function ScreenStack({ children }) {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return <Stack.Navigator screenOptions={{ headerShown: false, animation }}>{children}</Stack.Navigator>;
}

function SignedInStack() {
  const isProfileMissing = useDocumentState(selectIsProfileMissing);
  if (isProfileMissing) return <CompleteProfileScreen />;
  return (
    <>
      <ScreenStack>
        {getRoutes('user').map(renderScreen)}
        {[{ name: 'Space', getComponent: () => SpaceTabs }, ...getRoutes('space')].map(renderSpaceScreen)}
      </ScreenStack>
      <FeatureSlot name="navigator" />
    </>
  );
}

export default function AppNavigator() {
  const { t } = useTranslation();
  const { overlayStore } = useRuntime();
  const session = useSession();
  const palette = usePalette();
  const confirmDiscard = useConfirmDiscard();
  const navigationRef = useNavigationContainerRef();
  const routeKeyRef = useRef(null);
  const linking = useMemo(() => createLinking(session), [session]);
  const theme = useMemo(() => {
    const baseTheme = palette.mode === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: palette.page } };
  }, [palette]);

  /** A sheet belongs to the screen that opened it. */
  function handleStateChange() {
    const routeKey = navigationRef.getCurrentRoute()?.key;
    if (routeKeyRef.current && routeKey !== routeKeyRef.current)
      requestSheetsClose(overlayStore, (sheet) => sheet.routeKey !== routeKey, confirmDiscard);
    routeKeyRef.current = routeKey;
  }

  return (
    <FeatureContext value={FEATURES}>
      <NavigationContainer
        ref={navigationRef}
        linking={linking}
        theme={theme}
        documentTitle={{ formatter: () => t('app.name') }}
        onReady={handleStateChange}
        onStateChange={handleStateChange}
      >
        <SheetHost>
          {session ? <SignedInStack /> : <ScreenStack>{getRoutes('signedOut').map(renderScreen)}</ScreenStack>}
        </SheetHost>
        <EntryPrompts />
      </NavigationContainer>
    </FeatureContext>
  );
}
