import EmailCodeScreen from '../../screens/authentication/EmailCodeScreen.js';
import PairDeviceScreen from '../../screens/authentication/PairDeviceScreen.js';
import SignInScreen from '../../screens/authentication/SignInScreen.js';
import SignUpScreen from '../../screens/authentication/SignUpScreen.js';
import WelcomeScreen from '../../screens/authentication/WelcomeScreen.js';
import { defineFeature } from './defineFeature.js';

export const authenticationFeature = defineFeature({
  id: 'authentication',
  routes: [
    { name: 'Welcome', path: 'welcome', getComponent: () => WelcomeScreen, scope: 'signedOut' },
    { name: 'SignIn', path: 'sign-in', getComponent: () => SignInScreen, scope: 'signedOut' },
    { name: 'SignUp', path: 'sign-up', getComponent: () => SignUpScreen, scope: 'signedOut' },
    { name: 'EmailSignIn', path: 'email-sign-in', getComponent: () => EmailCodeScreen, scope: 'signedOut' },
    { name: 'ResetPassword', path: 'reset-password', getComponent: () => EmailCodeScreen, scope: 'signedOut' },
    { name: 'PairDevice', path: 'pair', getComponent: () => PairDeviceScreen, scope: 'signedOut' },
  ],
});
