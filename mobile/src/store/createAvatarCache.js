import { membershipDefinition } from '@porchlight/common/collections';
import { createStore } from 'zustand/vanilla';
import { createScopedStorage } from '../sync/createScopedStorage.js';
import { AppError } from './errors.js';
import { selectUser } from './users.js';
import { selectView } from './views.js';

/** spaceId is null for the photo in the user's own settings. */
export function getAvatarKey({ spaceId, userId, avatarUrl }) {
  return [spaceId, userId, avatarUrl].join('/');
}

function selectIsAvatarObsolete(state, key) {
  const [spaceId, userId, avatarUrl] = key.split('/');
  const user = selectUser(state);
  if (!user) return false;
  if (!spaceId) return user.avatarUrl !== avatarUrl;
  const { isSynced, documentsById } = selectView(state, { spaceId, definition: membershipDefinition });
  return !user.spaceIds.includes(spaceId) || (isSynced && documentsById.get(userId)?.avatarUrl !== avatarUrl);
}

/** The profile photos on this device. `jpegStore` holds the loaded ones in base64, by getAvatarKey. */
export function createAvatarCache({ userId, services, sync, documentStore, syncStatusStore }, fetchAvatar) {
  const storage = createScopedStorage(services.asyncStorage, `porchlight/users/${userId}/avatars/`);
  const jpegStore = createStore(() => ({}));
  const loadingKeys = new Set();
  const storedKeys = new Set();

  async function downloadAvatar(member, key) {
    if (syncStatusStore.getState().connectionStatus !== 'online') return null;
    const jpegBase64 = await fetchAvatar(member.userId);
    storedKeys.add(key);
    storage.writeRows([[key, JSON.stringify(jpegBase64)]]).catch(sync.reportStorageError);
    return jpegBase64;
  }

  /** Removes the photos that were replaced, or whose member or space is gone. */
  async function removeObsoleteAvatars() {
    const keys = [...storedKeys].filter((key) => selectIsAvatarObsolete(documentStore.getState(), key));
    if (keys.length === 0) return;
    keys.forEach((key) => storedKeys.delete(key));
    jpegStore.setState(Object.fromEntries(keys.map((key) => [key, null])));
    await storage.removeRows(keys);
  }

  return {
    jpegStore,
    removeObsoleteAvatars,

    async loadStoredKeys() {
      (await storage.listKeys('')).forEach((key) => storedKeys.add(key));
      await removeObsoleteAvatars();
    },

    /** After a refused or failed request the avatar keeps its initial, and the next call tries again. */
    async loadAvatar(member) {
      const key = getAvatarKey(member);
      if (jpegStore.getState()[key] || loadingKeys.has(key)) return;
      loadingKeys.add(key);
      try {
        const [storedJpeg] = await storage.readRows([key]);
        jpegStore.setState({ [key]: storedJpeg ?? (await downloadAvatar(member, key)) });
      } catch (error) {
        if (!(error instanceof AppError)) services.crashReporter.reportError(error);
      } finally {
        loadingKeys.delete(key);
      }
    },

    eraseAvatars() {
      storage.close();
      return storage.removeRowsByPrefix('');
    },
  };
}
