import { INBOX_LINK_PATH } from '@porchlight/common/notifications';
import CalendarMirrorSwitch from '../../screens/notifications/CalendarMirrorSwitch.js';
import InboxButton from '../../screens/notifications/InboxButton.js';
import InboxScreen from '../../screens/notifications/InboxScreen.js';
import NotificationPreferencesScreen from '../../screens/notifications/NotificationPreferencesScreen.js';
import NotificationTapHandler from '../../screens/notifications/NotificationTapHandler.js';
import PermissionPrompt from '../../screens/notifications/PermissionPrompt.js';
import PreferencesLink from '../../screens/notifications/PreferencesLink.js';
import { defineFeature } from './defineFeature.js';

export const notificationsFeature = defineFeature({
  id: 'notifications',
  routes: [
    { name: 'Inbox', path: INBOX_LINK_PATH, getComponent: () => InboxScreen, scope: 'user' },
    {
      name: 'NotificationPreferences',
      path: 'settings/notifications',
      getComponent: () => NotificationPreferencesScreen,
      scope: 'user',
    },
  ],
  slots: {
    navigator: NotificationTapHandler,
    spaceHomeHeader: InboxButton,
    spaceListHeader: InboxButton,
    spaceHomeTop: PermissionPrompt,
    settings: PreferencesLink,
    calendarMenu: CalendarMirrorSwitch,
  },
});
