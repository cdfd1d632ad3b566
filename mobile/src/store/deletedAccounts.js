import { fetchAccountStatus } from '../api/privacy.js';
import { createScopedStorage } from '../sync/createScopedStorage.js';
import { getDeviceValue, selectDeviceValue, setDeviceValue } from './deviceValues.js';
import { selectUser } from './users.js';

const STATUS_KEY_VALUE = { name: 'statusKey' };
const TEMPORARY_ERROR_CODES = ['network', 'too-many-attempts'];

const createUsersStorage = ({ asyncStorage }) => createScopedStorage(asyncStorage, 'porchlight/users/');

/** Copies the user's statusKey out of the cache, which an expired session erases, until the returned function is called. */
export function startStoringStatusKey(session) {
  function storeStatusKey(state) {
    const statusKey = selectUser(state)?.statusKey;
    if (statusKey && statusKey !== getDeviceValue(session, STATUS_KEY_VALUE))
      setDeviceValue(session, STATUS_KEY_VALUE, statusKey);
  }
  storeStatusKey(session.documentStore.getState());
  return session.documentStore.subscribe(storeStatusKey);
}

/** Includes signed-out users, whose unsent edits and drafts outlive an expired session. */
export async function listStoredUserIds(services) {
  const keys = await createUsersStorage(services).listKeys('');
  return [...new Set(keys.map((key) => key.split('/')[0]))];
}

/** Erases the rows of each deleted account other than signedInUserId. Resolves to the number of such accounts. */
export async function eraseDeletedAccountRows(services, signedInUserId) {
  const storage = createUsersStorage(services);
  let erasedCount = 0;
  for (const userId of await listStoredUserIds(services)) {
    if (userId === signedInUserId) continue;
    const [deviceRow] = await storage.readRows([`${userId}/device`]);
    const statusKey = selectDeviceValue(deviceRow?.state ?? {}, STATUS_KEY_VALUE);
    if (!statusKey) continue;
    try {
      const { isDeleted } = await fetchAccountStatus(services.firebase, { userId, statusKey });
      if (!isDeleted) continue;
      await storage.removeRowsByPrefix(`${userId}/`);
      erasedCount += 1;
    } catch (error) {
      // The next start-up repeats the check.
      if (!TEMPORARY_ERROR_CODES.includes(error.errorCode)) throw error;
    }
  }
  return erasedCount;
}
