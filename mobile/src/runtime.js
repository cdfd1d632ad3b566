import { initializeTranslations, setLanguage } from './i18n/index.js';
import { createPersistedStore } from './store/createPersistedStore.js';
import { createSessionManager } from './store/createSessionManager.js';
import { clearOverlays, createOverlayStore } from './store/overlays.js';
import { createScopedStorage } from './sync/createScopedStorage.js';
import { SESSION_TASKS } from './tasks/sessionTasks.js';

/** `language: null` follows the device. */
const INITIAL_APP_STATE = {
  userId: null,
  themeMode: 'dark',
  textScale: 1,
  language: null,
  pendingInviteCode: null,
  passwordPromptUserId: null,
  signOutReason: null,
};

/** The app without React. The UI, background tasks and widgets of one process share one runtime, and so one queue. */
export function createRuntime(services) {
  const appStore = createPersistedStore(INITIAL_APP_STATE, {
    name: 'app',
    storage: createScopedStorage(services.asyncStorage, 'porchlight/'),
    onWriteError: services.crashReporter.reportError,
  });
  initializeTranslations(services.getLocaleSettings());
  appStore.subscribe(({ language }) => setLanguage(language));

  const overlayStore = createOverlayStore();
  const { start, ...sessionManager } = createSessionManager({ services, appStore, sessionTasks: SESSION_TASKS });
  sessionManager.sessionStore.subscribe(({ session }, previousState) => {
    if (session !== previousState.session) clearOverlays(overlayStore);
  });
  start();
  return { services, appStore, overlayStore, ...sessionManager };
}
