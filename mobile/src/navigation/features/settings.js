import SettingsScreen from '../../screens/settings/SettingsScreen.js';
import { defineFeature } from './defineFeature.js';

export const settingsFeature = defineFeature({
  id: 'settings',
  routes: [{ name: 'Settings', path: 'settings', component: SettingsScreen, scope: 'user' }],
});
