import { createApp } from '@porchlight/mobile/App.js';
import { createPortableServices } from '@porchlight/mobile/src/portableServices/createPortableServices.js';
import { createRuntime } from '@porchlight/mobile/src/runtime.js';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence } from 'firebase/auth';
import { TextInput } from 'react-native';
import firebaseConfig from '../firebase.dev.json';
import { createAttachmentServices } from './standIns/attachments/index.js';
import { createEmulatorClient } from './standIns/createEmulatorClient.js';
import { files } from './standIns/files.js';
import { createFlyerServices } from './standIns/flyer/index.js';
import HtmlDateTimeInput from './standIns/HtmlDateTimeInput.js';
import { links } from './standIns/links.js';
import { createLocationServices, registerLocationTask } from './standIns/location/index.js';
import { createNotificationServices, registerBackgroundSyncTask } from './standIns/notifications/index.js';
import { addWidgetPreview, createWidgetServices } from './standIns/widget/index.js';

// @gorhom/bottom-sheet calls this on blur, and react-native-web has it only under its former name.
TextInput.State.currentlyFocusedInput ??= TextInput.State.currentlyFocusedField;

// The browser tests run the emulators on free ports, which they pass in this global.
const emulators = globalThis.porchlightEmulators ?? firebaseConfig.emulators;

const baseServices = {
  ...createPortableServices(),
  crashReporter: { reportError: (error) => console.error(error) },
  firebase: createEmulatorClient(emulators, { persistence: browserLocalPersistence }),
  files,
  links,
  DateTimeInput: HtmlDateTimeInput,
  // The benchmarks replace asyncStorage, because their data exceeds localStorage.
  ...globalThis.porchlightServices,
};
const runtime = createRuntime({
  ...baseServices,
  ...createAttachmentServices(baseServices),
  ...createFlyerServices(baseServices),
  ...createLocationServices(baseServices),
  ...createNotificationServices(baseServices),
  ...createWidgetServices(baseServices),
});

// The benchmarks call this before they close a page.
globalThis.porchlightStopListeners = () => runtime.sessionStore.getState().session?.sync.stop();

registerBackgroundSyncTask(runtime);
registerLocationTask(runtime);

registerRootComponent(addWidgetPreview(createApp(runtime), runtime));
