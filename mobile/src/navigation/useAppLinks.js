import { parseAppLink } from '@porchlight/common/accounts';
import { useEffect, useEffectEvent } from 'react';
import { Linking } from 'react-native';

// getInitialURL returns the same link for the life of the process, and the navigator mounts again at each sign-in.
let handledInitialUrl = null;

/** Calls onAppLink(link) once for each invite or e-mail link that opens the app. */
export function useAppLinks(onAppLink) {
  const handleUrl = useEffectEvent((url) => {
    const link = parseAppLink(url);
    if (link) onAppLink(link);
  });

  useEffect(() => {
    Linking.getInitialURL().then((url) => {
      if (url !== handledInitialUrl) handleUrl(url);
      handledInitialUrl = url;
    });
    const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);
}
