import { SETTING_NAMES } from './src/services/parseSettings.js';

/** Adds the settings from the environment (or .env.local) to app.json. The app validates them at start-up. */
export default function createAppConfig({ config }) {
  const settings = Object.fromEntries(SETTING_NAMES.map((name) => [name, process.env[name] || undefined]));
  const androidGoogleMapsApiKey = process.env.ANDROID_GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-maps', { androidGoogleMapsApiKey }]],
    extra: { settings, hasAndroidMapsKey: Boolean(androidGoogleMapsApiKey) },
  };
}
