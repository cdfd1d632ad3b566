import { defineFeature } from './defineFeature.js';

export const routinesFeature = defineFeature({ moduleId: 'routines', iconName: 'sunny', tone: 'warning' });
