import SettingsScreen from '../../screens/settings/SettingsScreen.js';
import SpaceSettingsLink from '../../screens/settings/SpaceSettingsLink.js';
import SpaceSettingsScreen from '../../screens/settings/SpaceSettingsScreen.js';
import { defineFeature } from './defineFeature.js';

export const settingsFeature = defineFeature({
  id: 'settings',
  routes: [
    { name: 'Settings', path: 'settings', getComponent: () => SettingsScreen, scope: 'user' },
    {
      name: 'SpaceSettings',
      path: 'settings',
      getComponent: () => SpaceSettingsScreen,
      scope: 'space',
      isAllowed: ({ membership }) => !membership.isChildProfile,
    },
  ],
  slots: { spaceMenu: SpaceSettingsLink },
});
