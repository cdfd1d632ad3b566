import DeleteAccountScreen from '../../screens/privacy/DeleteAccountScreen.js';
import DeleteSpaceRow from '../../screens/privacy/DeleteSpaceRow.js';
import PrivacyScreen from '../../screens/privacy/PrivacyScreen.js';
import SpaceDeletionNotice from '../../screens/privacy/SpaceDeletionNotice.js';
import UserDataSection from '../../screens/privacy/UserDataSection.js';
import { defineFeature } from './defineFeature.js';

export const privacyFeature = defineFeature({
  id: 'privacy',
  routes: [
    { name: 'Privacy', path: 'privacy', getComponent: () => PrivacyScreen, scope: 'user' },
    { name: 'SignedOutPrivacy', path: 'privacy', getComponent: () => PrivacyScreen, scope: 'signedOut' },
    { name: 'DeleteAccount', path: 'delete-my-data', getComponent: () => DeleteAccountScreen, scope: 'user' },
  ],
  slots: { settingsFooter: UserDataSection, spaceSettings: DeleteSpaceRow, spaceHomeTop: SpaceDeletionNotice },
});
