import { countdownDefinition } from '@porchlight/common/collections';
import CountdownListScreen from '../../screens/countdowns/CountdownListScreen.js';
import NearestCountdown from '../../screens/countdowns/NearestCountdown.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

export const countdownsFeature = defineFeature({
  moduleId: 'countdowns',
  iconName: 'hourglass',
  tone: 'error',
  routes: [{ name: 'CountdownList', path: 'countdowns', getComponent: () => CountdownListScreen, scope: 'space' }],
  quickAddActions: [
    {
      labelKey: 'countdowns.quickAdd',
      isAllowed: ({ membership }) => canWriteDocument(countdownDefinition, membership),
      onPress: ({ openRoute }) => openRoute('CountdownList', { isAdding: true }),
    },
  ],
  slots: { spaceHome: NearestCountdown },
});
