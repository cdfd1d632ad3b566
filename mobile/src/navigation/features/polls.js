import { pollDefinition } from '@porchlight/common/collections';
import OpenPollSection from '../../screens/polls/OpenPollSection.js';
import PollListScreen from '../../screens/polls/PollListScreen.js';
import { canWriteDocument } from '../../store/documents.js';
import { defineFeature } from './defineFeature.js';

export const pollsFeature = defineFeature({
  moduleId: 'polls',
  iconName: 'stats-chart',
  tone: 'blue',
  routes: [{ name: 'PollList', path: 'polls', getComponent: () => PollListScreen, scope: 'space' }],
  quickAddActions: [
    {
      labelKey: 'polls.quickAdd',
      isAllowed: ({ membership }) => canWriteDocument(pollDefinition, membership),
      onPress: ({ openRoute }) => openRoute('PollList', { isAdding: true }),
    },
  ],
  slots: { spaceHome: OpenPollSection },
});
