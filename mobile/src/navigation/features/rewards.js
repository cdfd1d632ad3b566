import PointHistoryScreen from '../../screens/rewards/PointHistoryScreen.js';
import RequestSection from '../../screens/rewards/RequestSection.js';
import RewardListScreen from '../../screens/rewards/RewardListScreen.js';
import { defineFeature } from './defineFeature.js';

export const rewardsFeature = defineFeature({
  moduleId: 'rewards',
  iconName: 'gift',
  tone: 'error',
  routes: [
    { name: 'RewardList', path: 'rewards', getComponent: () => RewardListScreen, scope: 'space' },
    { name: 'PointHistory', path: 'points/:userId', getComponent: () => PointHistoryScreen, scope: 'space' },
  ],
  slots: { spaceHome: RequestSection },
});
