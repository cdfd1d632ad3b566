import { isAdultRole } from '@porchlight/common/spaces';
import ChildHome from '../../screens/chores/childHome/ChildHome.js';
import ChoreListScreen from '../../screens/chores/ChoreListScreen.js';
import MyDayChores from '../../screens/chores/MyDayChores.js';
import SpaceHomeChores from '../../screens/chores/SpaceHomeChores.js';
import { defineFeature } from './defineFeature.js';

export const choresFeature = defineFeature({
  moduleId: 'chores',
  iconName: 'checkbox',
  tone: 'information',
  routes: [{ name: 'ChoreList', path: 'chores', getComponent: () => ChoreListScreen, scope: 'space' }],
  quickAddActions: [
    {
      labelKey: 'chores.quickAdd',
      isAllowed: ({ membership }) => isAdultRole(membership.role),
      onPress: ({ openRoute }) => openRoute('ChoreList', { isAdding: true }),
    },
  ],
  slots: { spaceHomeTop: ChildHome, spaceHome: SpaceHomeChores, myDay: MyDayChores },
});
