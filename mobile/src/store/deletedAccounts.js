import { fetchAccountStatus } from '../api/privacy.js';
import { createScopedStorage } from '../sync/createScopedStorage.js';

const createUsersStorage = ({ asyncStorage }) => createScopedStorage(asyncStorage, 'porchlight/users/');

/** Includes signed-out users, whose unsent edits and drafts outlive an expired session. */
export async function listStoredUserIds(services) {
  const keys = await createUsersStorage(services).listKeys('');
  return [...new Set(keys.map((key) => key.split('/')[0]))];
}

/** Erases the rows of each user, other than signedInUserId, whose account the server reports as deleted. */
export async function eraseDeletedAccountRows(services, signedInUserId) {
  for (const userId of await listStoredUserIds(services)) {
    if (userId === signedInUserId) continue;
    try {
      const { isDeleted } = await fetchAccountStatus(services.firebase, userId);
      if (isDeleted) await createUsersStorage(services).removeRowsByPrefix(`${userId}/`);
    } catch (error) {
      // The next start-up repeats the check.
      if (error.errorCode !== 'network') throw error;
    }
  }
}
