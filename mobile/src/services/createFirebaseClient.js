import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence, initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

export function createFirebaseClient(settings) {
  const projectId = settings.FIREBASE_PROJECT_ID;
  const app = initializeApp({ projectId, apiKey: settings.FIREBASE_API_KEY, appId: settings.FIREBASE_APP_ID });
  const functionsUrl = (
    settings.FIREBASE_FUNCTIONS_URL ?? `https://us-central1-${projectId}.cloudfunctions.net`
  ).replace(/\/$/, '');
  return {
    auth: initializeAuth(app, { persistence: getReactNativePersistence(AsyncStorage) }),
    firestore: getFirestore(app),
    functions: getFunctions(app, functionsUrl),
    functionsUrl,
  };
}
