import { defineFeature } from './defineFeature.js';

export const pollsFeature = defineFeature({ moduleId: 'polls', iconName: 'stats-chart', tone: 'blue' });
