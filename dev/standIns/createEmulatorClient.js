import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { LOOPBACK_HOST, PROJECT_ID } from '../project.js';

/** Returns the `firebase` service. `emulators` has the shape of that key in firebase.dev.json. */
export function createEmulatorClient(emulators, { persistence, appName }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const auth = initializeAuth(app, { persistence });
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${emulators.auth.port}`, { disableWarnings: true });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, emulators.firestore.port);
  const functionsUrl = `http://${LOOPBACK_HOST}:${emulators.functions.port}/${PROJECT_ID}/us-central1`;
  return { auth, firestore, functions: getFunctions(app, functionsUrl), functionsUrl };
}
