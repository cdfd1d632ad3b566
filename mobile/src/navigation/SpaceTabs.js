import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useEffect } from 'react';
import { useAvailableFeatures } from '../hooks/useFeatures.js';
import { useSession } from '../hooks/useSession.js';
import { useSpace } from '../hooks/useSpace.js';
import { setLastSpaceId } from '../store/spaces.js';
import FloatingTabBar from './FloatingTabBar.js';

const Tabs = createBottomTabNavigator();

export default function SpaceTabs() {
  const session = useSession();
  const { spaceId } = useSpace();
  const tabs = useAvailableFeatures()
    .flatMap(({ routes, useBadgeCount }) =>
      routes.filter(({ scope }) => scope === 'tab').map((route) => ({ tabOrder: 0, useBadgeCount, ...route })),
    )
    .sort((left, right) => left.tabOrder - right.tabOrder);

  useEffect(() => setLastSpaceId(session, spaceId), [session, spaceId]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <FloatingTabBar tabs={tabs} spaceId={spaceId} {...tabBarProps} />}
    >
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
