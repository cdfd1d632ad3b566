import { compareRoutines, projectRoutine } from '@porchlight/common/chores';
import { routineDayDefinition, routineDefinition } from '@porchlight/common/collections';
import { useMemo } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useCollection } from '../../hooks/useCollection.js';
import { useServices } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSpace } from '../../hooks/useSpace.js';
import { setRoutineStep } from '../../store/routines.js';
import { useDayContext } from '../chores/useDayContext.js';

/** Returns the current space's projected routines that the user may see. */
export function useRoutines() {
  const { spaceId } = useSpace();
  const dayContext = useDayContext('routines');
  const { documents, loadState } = useCollection(spaceId, routineDefinition);
  const { documentsById: routineDaysById } = useCollection(spaceId, routineDayDefinition);
  const routines = useMemo(
    () => documents.map((routine) => projectRoutine(routine, routineDaysById, dayContext)).sort(compareRoutines),
    [documents, routineDaysById, dayContext],
  );
  return { routines, today: dayContext.today, loadState };
}

/** Returns `toggleStep(routine, step)` for one of a projected routine's todaySteps. */
export function useToggleStep(today) {
  const session = useSession();
  const { haptics } = useServices();
  const [toggleStep] = useAction(({ spaceId, id: routineId }, { id: stepId, isDone }) => {
    haptics.playTick();
    setRoutineStep(session, { spaceId, routineId, stepId }, { date: today, isDone: !isDone });
  });
  return toggleStep;
}
