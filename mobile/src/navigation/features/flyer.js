import { eventDefinition } from '@porchlight/common/collections';
import FlyerScanScreen from '../../screens/flyer/FlyerScanScreen.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

const isAllowed = ({ membership }) => canWriteDocument(eventDefinition, membership);

export const flyerFeature = defineFeature({
  id: 'flyer',
  moduleId: 'calendar',
  iconName: 'scan',
  tone: 'accent',
  routes: [{ name: 'FlyerScan', path: 'scan', getComponent: () => FlyerScanScreen, scope: 'space', isAllowed }],
  quickAddActions: [{ labelKey: 'flyer.title', isAllowed, onPress: ({ openRoute }) => openRoute('FlyerScan') }],
});
