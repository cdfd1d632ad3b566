import InviteListScreen from '../../screens/members/InviteListScreen.js';
import MemberListScreen from '../../screens/members/MemberListScreen.js';
import PairedDeviceRedirect from '../../screens/members/PairedDeviceRedirect.js';
import { defineFeature } from './defineFeature.js';

export const membersFeature = defineFeature({
  id: 'members',
  routes: [
    { name: 'MemberList', path: 'members', getComponent: () => MemberListScreen, scope: 'space' },
    {
      name: 'InviteList',
      path: 'invites',
      getComponent: () => InviteListScreen,
      scope: 'space',
      isAllowed: ({ membership }) => membership.role === 'owner',
    },
  ],
  slots: { navigator: PairedDeviceRedirect },
});
