import RoutineListScreen from '../../screens/routines/RoutineListScreen.js';
import RoutineOnlyChildHome from '../../screens/routines/RoutineOnlyChildHome.js';
import { defineFeature } from './defineFeature.js';

export const routinesFeature = defineFeature({
  moduleId: 'routines',
  iconName: 'sunny',
  tone: 'warning',
  routes: [{ name: 'RoutineList', path: 'routines', getComponent: () => RoutineListScreen, scope: 'space' }],
  slots: { spaceHomeTop: RoutineOnlyChildHome },
});
