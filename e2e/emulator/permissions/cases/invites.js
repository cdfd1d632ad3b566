import { defineCase } from '../defineCase.js';

export default defineCase({
  collection: 'invites',
  getFields: ({ now }) => ({ code: 'K7M4XP', role: 'guest', label: null, expiresAt: now + 1000, usedBy: null }),
  getChangedFields: () => ({ role: 'adult' }),
  readers: ['owner'],
});
