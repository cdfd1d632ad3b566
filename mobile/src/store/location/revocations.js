import { revokeLocationSharing } from '../../api/location.js';
import { AppError } from '../errors.js';

// Sign-out discards the user's token, perhaps offline. A revocation `{ spaceId, userId, revocationKey }` can still
// delete the point that this device wrote, so it is stored outside the user's rows until the server has answered.

const KEY_PREFIX = 'porchlight/locationRevocations/';

export function storeRevocations({ services, userId }, sharingSwitches) {
  return services.asyncStorage.multiSet(
    sharingSwitches.map(({ spaceId, revocationKey }) => [
      KEY_PREFIX + revocationKey,
      JSON.stringify({ spaceId, userId, revocationKey }),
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
