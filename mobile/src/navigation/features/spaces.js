import ModuleLibraryScreen from '../../screens/spaces/ModuleLibraryScreen.js';
import SpaceHomeScreen from '../../screens/spaces/SpaceHomeScreen.js';
import SpaceListScreen from '../../screens/spaces/SpaceListScreen.js';
import SpaceMenuScreen from '../../screens/spaces/SpaceMenuScreen.js';
import { defineFeature } from './defineFeature.js';

export const spacesFeature = defineFeature({
  id: 'spaces',
  routes: [
    { name: 'SpaceList', path: 'spaces', getComponent: () => SpaceListScreen, scope: 'user' },
    {
      name: 'SpaceHome',
      path: 'home',
      getComponent: () => SpaceHomeScreen,
      scope: 'tab',
      labelKey: 'tab.home',
      iconName: 'home',
      tabOrder: -1,
    },
    {
      name: 'SpaceMenu',
      path: 'more',
      getComponent: () => SpaceMenuScreen,
      scope: 'tab',
      labelKey: 'tab.more',
      iconName: 'grid',
      tabOrder: 1,
    },
    {
      name: 'ModuleLibrary',
      path: 'modules',
      getComponent: () => ModuleLibraryScreen,
      scope: 'space',
      isAllowed: ({ membership }) => membership.role !== 'child',
    },
  ],
});
