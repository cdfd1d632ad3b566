import { defineFeature } from './defineFeature.js';

export const privacyFeature = defineFeature({ id: 'privacy' });
