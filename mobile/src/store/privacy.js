import { getLocalDate } from '@porchlight/common/time';
import { fetchExport, requestAccountDeletion } from '../api/privacy.js';
import { waitUntilSynced } from './syncStatus.js';

export {
  cancelSpaceDeletion,
  deleteChildProfile,
  eraseRemovedChildMessages,
  requestSpaceDeletion,
} from '../api/privacy.js';

const EXPORT_FORMAT_VERSION = 1;
const SYNC_TIMEOUT_MS = 5000;

/** Builds the export from the server's documents, after queued edits have had time to arrive, and shares the file. */
export async function exportUserData(session) {
  const { clock, files, getLocaleSettings } = session.services;
  await waitUntilSynced(session, { timeoutMs: SYNC_TIMEOUT_MS });
  const userData = await fetchExport(session.firebase);
  const now = clock.now();
  const header = { formatVersion: EXPORT_FORMAT_VERSION, exportedAt: new Date(now).toISOString() };
  await files.shareTextFile({
    name: `porchlight-${getLocalDate(now, getLocaleSettings().timeZone)}.json`,
    mime: 'application/json',
    text: JSON.stringify({ ...header, ...userData }, null, 2),
  });
}

export function deleteAccount({ services, signOutAfterRequest }) {
  return signOutAfterRequest(() => requestAccountDeletion(services.firebase));
}
