import { defineFeature } from './defineFeature.js';

export const checklistsFeature = defineFeature({ moduleId: 'checklists', iconName: 'list', tone: 'accent' });
