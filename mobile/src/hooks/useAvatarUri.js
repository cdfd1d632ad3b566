import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getAvatarCache } from '../store/avatars.js';
import { getAvatarKey } from '../store/createAvatarCache.js';
import { useSession, useSyncStatus } from './useSession.js';

/** Returns the data URI of a member's photo, or null until it is loaded. */
export function useAvatarUri({ spaceId, userId, avatarUrl }) {
  const { jpegStore, loadAvatar } = getAvatarCache(useSession());
  const isOnline = useSyncStatus((status) => status.connectionStatus === 'online');
  useEffect(() => {
    loadAvatar({ spaceId, userId, avatarUrl });
  }, [loadAvatar, spaceId, userId, avatarUrl, isOnline]);
  const jpegBase64 = useStore(jpegStore, (state) => state[getAvatarKey({ spaceId, userId, avatarUrl })]);
  return jpegBase64 ? `data:image/jpeg;base64,${jpegBase64}` : null;
}
