import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect, useMemo } from 'react';
import { useAvailableFeatures } from '../hooks/useFeatures.js';
import { useSession } from '../hooks/useSession.js';
import { useSpace } from '../hooks/useSpace.js';
import { setLastSpaceId } from '../store/spaces.js';
import FloatingTabBar from './FloatingTabBar.js';

const Tabs = createBottomTabNavigator();

function getTabs(features) {
  return features
    .flatMap(({ routes, useBadgeCount }) =>
      routes.filter(({ scope }) => scope === 'tab').map((route) => ({ tabOrder: 0, useBadgeCount, ...route })),
    )
    .sort((left, right) => left.tabOrder - right.tabOrder);
}

export default function SpaceTabs() {
  const session = useSession();
  const { spaceId } = useSpace();
  const features = useAvailableFeatures();
  const tabs = useMemo(() => getTabs(features), [features]);

  useEffect(() => setLastSpaceId(session, spaceId), [session, spaceId]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation, insets }) => (
        <FloatingTabBar
          tabs={tabs}
          spaceId={spaceId}
          activeName={state.routes[state.index].name}
          navigation={navigation}
          bottomInset={insets.bottom}
        />
      )}
    >
      {tabs.map(({ name, getComponent }) => (
        <Tabs.Screen key={name} name={name} getComponent={getComponent} />
      ))}
    </Tabs.Navigator>
  );
}
