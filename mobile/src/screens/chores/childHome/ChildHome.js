import { getPointBalance, selectTodayChores } from '@porchlight/common/chores';
import { useTranslation } from 'react-i18next';
import ListRow from '../../../components/ListRow.js';
import RowGroup from '../../../components/RowGroup.js';
import { useSpace } from '../../../hooks/useSpace.js';
import { ROUTINE_KINDS } from '../../routines/routineKinds.js';
import { useRoutines, useToggleStep } from '../../routines/useRoutines.js';
import { useChores } from '../useChores.js';
import { useToggleChore } from '../useToggleChore.js';
import RewardGoal from './RewardGoal.js';
import ScoreCard from './ScoreCard.js';
import TaskGroup from './TaskGroup.js';

function ChildDay() {
  const { t } = useTranslation();
  const { space, membership } = useSpace();
  const { chores, dayContext, loadState: choreLoadState } = useChores();
  const { routines: allRoutines, loadState: routineLoadState } = useRoutines();
  const toggleChore = useToggleChore(dayContext);
  const toggleStep = useToggleStep(dayContext.today);
  const routines = space.enabledModules.includes('routines') ? allRoutines : [];
  const todayRoutines = routines.filter(({ todayRecord }) => todayRecord);
  const todayChores = space.enabledModules.includes('chores')
    ? selectTodayChores(chores, membership.userId, dayContext)
    : [];
  const points = getPointBalance(membership, chores);
  const isLoaded = choreLoadState === 'ready' && routineLoadState === 'ready';

  const renderRoutine = (routine) => (
    <TaskGroup
      key={routine.id}
      title={routine.name}
      iconName={ROUTINE_KINDS[routine.kind].iconName}
      tone={ROUTINE_KINDS[routine.kind].tone}
      streak={routine.streak}
      tasks={routine.todaySteps}
      onToggle={(step) => toggleStep(routine, step)}
    />
  );

  return (
    <>
      <ScoreCard
        name={membership.displayName}
        points={points}
        streak={routines.length > 0 ? Math.max(...routines.map(({ streak }) => streak)) : null}
      >
        {space.enabledModules.includes('rewards') && <RewardGoal points={points} />}
      </ScoreCard>
      {todayRoutines.filter(({ kind }) => kind !== 'bedtime').map(renderRoutine)}
      {todayChores.length > 0 && (
        <TaskGroup
          title={t('childHome.chores')}
          iconName="checkbox"
          tone="information"
          tasks={todayChores.map((chore) => ({ ...chore, text: chore.title, isDone: chore.status === 'done' }))}
          onToggle={toggleChore}
        />
      )}
      {todayRoutines.filter(({ kind }) => kind === 'bedtime').map(renderRoutine)}
      {isLoaded && todayRoutines.length + todayChores.length === 0 && (
        <RowGroup>
          <ListRow iconName="balloon" title={t('childHome.freeTitle')} subtitle={t('childHome.freeMessage')} />
        </RowGroup>
      )}
    </>
  );
}

export default function ChildHome() {
  return useSpace().membership.role === 'child' && <ChildDay />;
}
