import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getInstant } from '@porchlight/common/time';
import { Timestamp } from 'firebase-admin/firestore';
import { composeNotificationMail } from './composeNotificationMail.js';

const createFirestore = (space) => ({
  doc: () => ({ get: async () => ({ data: () => space }) }),
  collection: () => ({ get: async () => ({ docs: [] }) }),
});

// Node 20's own database has outdated rules for America/Vancouver.
for (const [timeZone, expectedPattern] of [
  ['America/Vancouver', /Fri 15 Jan, 17:00 [A-Z]+$/],
  ['Asia/Kathmandu', /Fri 15 Jan, 17:00 UTC\+0545$/],
]) {
  test(`gives the time that the app shows, for timeZone=${timeZone}`, async () => {
    const params = { title: 'Swim', startAt: getInstant('2027-01-15T17:00', timeZone) };
    const notification = { type: 'eventAdded', spaceId: 'space', params, createdAt: Timestamp.fromMillis(0) };
    const context = { firestore: createFirestore({ name: 'Home', timeZone }), appLinkUrl: 'https://porchlight.test/' };
    assert.match((await composeNotificationMail(context, [notification], 'en')).subject, expectedPattern);
  });
}
