import { defineFeature } from './defineFeature.js';

export const countdownsFeature = defineFeature({ moduleId: 'countdowns', iconName: 'hourglass', tone: 'error' });
