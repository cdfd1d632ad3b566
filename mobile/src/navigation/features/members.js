import MemberListScreen from '../../screens/members/MemberListScreen.js';
import { defineFeature } from './defineFeature.js';

export const membersFeature = defineFeature({
  id: 'members',
  routes: [{ name: 'MemberList', path: 'members', component: MemberListScreen, scope: 'space' }],
});
