import { defineFeature } from './defineFeature.js';

export const choresFeature = defineFeature({ moduleId: 'chores', iconName: 'checkbox', tone: 'information' });
