import MapScreen from '../../screens/map/MapScreen.js';
import SharingSettings from '../../screens/map/SharingSettings.js';
import { defineFeature } from './defineFeature.js';

export const mapFeature = defineFeature({
  moduleId: 'map',
  iconName: 'location',
  tone: 'success',
  routes: [{ name: 'Map', path: 'map', getComponent: () => MapScreen, scope: 'space' }],
  slots: { settings: SharingSettings },
});
