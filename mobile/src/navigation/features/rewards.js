import { defineFeature } from './defineFeature.js';

export const rewardsFeature = defineFeature({ moduleId: 'rewards', iconName: 'gift', tone: 'error' });
