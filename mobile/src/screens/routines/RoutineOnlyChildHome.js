import { useSpace } from '../../hooks/useSpace.js';
import ChildHome from '../chores/childHome/ChildHome.js';

/** While Chores is on, its own slot renders ChildHome. */
export default function RoutineOnlyChildHome() {
  return !useSpace().space.enabledModules.includes('chores') && <ChildHome />;
}
