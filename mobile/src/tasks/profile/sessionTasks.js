import { i18n } from '../../i18n/index.js';
import { signOutDeletedAccount } from '../../store/authentication.js';
import { getAvatarCache } from '../../store/avatars.js';
import { selectIsProfileMissing, selectUser, updateUser } from '../../store/users.js';

export const avatarCacheTask = {
  start(session) {
    const { reportError } = session.services.crashReporter;
    const { loadStoredKeys, removeObsoleteAvatars } = getAvatarCache(session);
    loadStoredKeys().catch(reportError);
    return session.documentStore.subscribe(() => removeObsoleteAvatars().catch(reportError));
  },
  erase: (session) => getAvatarCache(session).eraseAvatars(),
};

/**
 * Copies the app's language to the user document, for mail. It ignores later changes of that document, or two devices
 * with different languages would overwrite each other without end.
 */
export const mailLanguageTask = {
  start(session) {
    function saveLanguage() {
      const user = selectUser(session.documentStore.getState());
      if (user && !user.childProfileSpaceId) updateUser(session, { language: i18n.language });
    }

    saveLanguage();
    i18n.on('languageChanged', saveLanguage);
    const unsubscribe = session.documentStore.subscribe(
      (_state, previousState) => !selectUser(previousState) && saveLanguage(),
    );
    return () => {
      i18n.off('languageChanged', saveLanguage);
      unsubscribe();
    };
  },
};

/** Signs out when the user document is deleted, as it is for a removed child profile. */
export const deletedAccountTask = {
  start: (session) =>
    session.documentStore.subscribe((state, previousState) => {
      if (selectUser(previousState) && selectIsProfileMissing(state)) {
        signOutDeletedAccount(session).catch(session.services.crashReporter.reportError);
      }
    }),
};
