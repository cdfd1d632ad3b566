import { defineFeature } from './defineFeature.js';

export const chatFeature = defineFeature({ moduleId: 'chat', iconName: 'chatbubbles', tone: 'blue' });
