import { defineFeature } from './defineFeature.js';

export const notificationsFeature = defineFeature({ id: 'notifications' });
