import { getLocalDate } from '@porchlight/common/time';
import * as privacyApi from '../api/privacy.js';
import { waitUntilSynced } from './syncStatus.js';

const EXPORT_FORMAT_VERSION = 1;
const SYNC_TIMEOUT_MS = 5000;

/** Builds the export from the server's documents, after queued edits have had time to arrive, and shares the file. */
export async function exportUserData(session) {
  const { clock, files, getLocaleSettings } = session.services;
  await waitUntilSynced(session, { timeoutMs: SYNC_TIMEOUT_MS });
  const userData = await privacyApi.fetchExport(session.firebase);
  const now = clock.now();
  const header = { formatVersion: EXPORT_FORMAT_VERSION, exportedAt: new Date(now).toISOString() };
  await files.shareTextFile({
    name: `porchlight-${getLocalDate(now, getLocaleSettings().timeZone)}.json`,
    mime: 'application/json',
    text: JSON.stringify({ ...header, ...userData }, null, 2),
  });
}

export function deleteAccount({ services, signOutAfterRequest }) {
  return signOutAfterRequest(() => privacyApi.requestAccountDeletion(services.firebase));
}

export function deleteChildProfile({ firebase }, member) {
  return privacyApi.deleteChildProfile(firebase, member);
}

export function eraseRemovedChildMessages({ firebase }, spaceId) {
  return privacyApi.eraseRemovedChildMessages(firebase, spaceId);
}

export function deleteSpace({ firebase }, spaceId) {
  return privacyApi.requestSpaceDeletion(firebase, spaceId);
}

export function cancelSpaceDeletion({ firebase }, spaceId) {
  return privacyApi.cancelSpaceDeletion(firebase, spaceId);
}
