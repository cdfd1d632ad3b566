import { revokeLocationSharing } from '../../api/location.js';
import { AppError } from '../errors.js';
import { selectUser } from '../users.js';

// Sign-out discards the user's token, perhaps offline. A revocation, the arguments of revokeLocationSharing, can still
// turn a switch off without one, so it is stored outside the user's rows until the server has answered.

const KEY_PREFIX = 'porchlight/locationRevocations/';

export function storeRevocations({ services, userId, documentStore }, sharingSwitches) {
  const accountRevocationKey = selectUser(documentStore.getState())?.accountRevocationKey;
  return services.asyncStorage.multiSet(
    sharingSwitches.map(({ spaceId, revocationKey, switchedAt }) => [
      KEY_PREFIX + revocationKey,
      JSON.stringify({ spaceId, userId, revocationKey, accountRevocationKey, switchedAt }),
    ]),
  );
}

/** Resolves to whether no revocation is left. */
export async function sendRevocations({ asyncStorage, firebase }) {
  async function sendRevocation([key, value]) {
    await revokeLocationSharing(firebase, JSON.parse(value));
    await asyncStorage.multiRemove([key]);
  }
  const keys = (await asyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  if (keys.length === 0) return true;
  try {
    await Promise.all((await asyncStorage.multiGet(keys)).map(sendRevocation));
    return true;
  } catch (error) {
    if (error instanceof AppError) return false;
    throw error;
  }
}
