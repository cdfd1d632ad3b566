import { defineFeature } from './defineFeature.js';

export const mapFeature = defineFeature({ moduleId: 'map', iconName: 'location', tone: 'success' });
