import { defineFeature } from './defineFeature.js';

export const mealsFeature = defineFeature({ moduleId: 'meals', iconName: 'restaurant', tone: 'warning' });
