import DeleteAccountScreen from '../../screens/privacy/DeleteAccountScreen.js';
import DeleteSpaceRow from '../../screens/privacy/DeleteSpaceRow.js';
import PrivacyScreen from '../../screens/privacy/PrivacyScreen.js';
import SpaceDeletionNotice from '../../screens/privacy/SpaceDeletionNotice.js';
import UserDataSection from '../../screens/privacy/UserDataSection.js';
import { defineFeature } from './defineFeature.js';

export const privacyFeature = defineFeature({
  id: 'privacy',
  routes: [
    { name: 'Privacy', path: 'privacy', component: PrivacyScreen, scope: 'user' },
    { name: 'SignedOutPrivacy', path: 'privacy', component: PrivacyScreen, scope: 'signedOut' },
    { name: 'DeleteAccount', path: 'delete-my-data', component: DeleteAccountScreen, scope: 'user' },
  ],
  slots: { settingsFooter: UserDataSection, spaceSettings: DeleteSpaceRow, spaceHomeTop: SpaceDeletionNotice },
});
