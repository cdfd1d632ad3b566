import { defineFeature } from './defineFeature.js';

export const flyerFeature = defineFeature({ id: 'flyer', moduleId: 'calendar', iconName: 'scan', tone: 'accent' });
