// Hermes lacks Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createApp } from './App.js';
import { createPortableServices } from './src/portableServices/createPortableServices.js';
import { createRuntime } from './src/runtime.js';
import { createAttachmentServices } from './src/services/attachments/index.js';
import { createCrashReporter } from './src/services/createCrashReporter.js';
import { createFirebaseClient } from './src/services/createFirebaseClient.js';
import { files } from './src/services/files.js';
import { createFlyerServices } from './src/services/flyer/index.js';
import { createLinks } from './src/services/links.js';
import { createLocationServices, registerLocationTask } from './src/services/location/index.js';
import NativeDateTimeInput from './src/services/NativeDateTimeInput.js';
import { createNotificationServices, registerBackgroundSyncTask } from './src/services/notifications/index.js';
import { parseSettings } from './src/services/parseSettings.js';
import { createWidgetServices, registerWidgetTask } from './src/widgets/index.js';

const settings = parseSettings(Constants.expoConfig.extra?.settings);
const firebase = createFirebaseClient(settings);
const baseServices = {
  ...createPortableServices(),
  crashReporter: createCrashReporter(settings.SENTRY_DSN),
  firebase,
  files,
  links: createLinks(firebase),
  DateTimeInput: NativeDateTimeInput,
};
const runtime = createRuntime({
  ...baseServices,
  ...createAttachmentServices(baseServices),
  ...createFlyerServices(baseServices),
  ...createLocationServices(baseServices),
  ...createNotificationServices(baseServices),
  ...createWidgetServices(baseServices),
});

// The system can start these without any UI, so they are registered at module scope.
registerBackgroundSyncTask(runtime);
registerLocationTask(runtime);
registerWidgetTask(runtime);

registerRootComponent(createApp(runtime));
