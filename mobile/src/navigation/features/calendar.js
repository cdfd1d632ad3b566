import { defineFeature } from './defineFeature.js';

export const calendarFeature = defineFeature({ moduleId: 'calendar', iconName: 'calendar', tone: 'accent' });
