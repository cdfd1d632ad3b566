import EmailCodeScreen from '../../screens/authentication/EmailCodeScreen.js';
import PairDeviceScreen from '../../screens/authentication/PairDeviceScreen.js';
import SignInScreen from '../../screens/authentication/SignInScreen.js';
import SignUpScreen from '../../screens/authentication/SignUpScreen.js';
import WelcomeScreen from '../../screens/authentication/WelcomeScreen.js';
import { defineFeature } from './defineFeature.js';

export const authenticationFeature = defineFeature({
  id: 'authentication',
  routes: [
    { name: 'Welcome', path: 'welcome', component: WelcomeScreen, scope: 'signedOut' },
    { name: 'SignIn', path: 'sign-in', component: SignInScreen, scope: 'signedOut' },
    { name: 'SignUp', path: 'sign-up', component: SignUpScreen, scope: 'signedOut' },
    { name: 'EmailSignIn', path: 'email-sign-in', component: EmailCodeScreen, scope: 'signedOut' },
    { name: 'ResetPassword', path: 'reset-password', component: EmailCodeScreen, scope: 'signedOut' },
    { name: 'PairDevice', path: 'pair', component: PairDeviceScreen, scope: 'signedOut' },
  ],
});
