import { buildChoreRule, getFirstDueDate, getRoutineDayId } from '@porchlight/common/chores';
import { addDaysToDate, getInstant, getWeekdayIndex } from '@porchlight/common/time';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const MORNING_STEPS = {
  bed: 'Make your bed',
  shirt: 'Get dressed',
  restaurant: 'Eat breakfast',
  happy: 'Brush your teeth',
  'bag-handle': 'Pack your bag',
  footsteps: 'Shoes on',
};
const BEDTIME_STEPS = { shirt: 'Put on pyjamas', happy: 'Brush your teeth', book: 'Read a story' };
const REWARDS = [
  { title: 'Choose Friday’s film', iconName: 'film', cost: 20 },
  { title: 'Ice cream after school', iconName: 'ice-cream', cost: 30 },
  { title: 'Stay up half an hour later', iconName: 'moon', cost: 50 },
  { title: 'Bike ride to the lake', iconName: 'bicycle', cost: 120 },
];

/** The server accepts a tick for 72 hours, which is enough to give the sample a short history. */
function getPastTime({ today, timeZone }, dayCount) {
  return getInstant(`${addDaysToDate(today, -dayCount)}T18:00`, timeZone);
}

async function seedChoreList(backend, family) {
  const { users, homeSpaceId: spaceId, today } = family;
  const { owner, adult, child, guest, childProfile } = users;
  function buildChore(assignee, title, iconName, points, { dayOffset = 0, rrule = null, partner } = {}) {
    const dueDate = getFirstDueDate({ rrule, dueDate: addDaysToDate(today, dayOffset) });
    const rotationIds = partner ? [assignee.userId, partner.userId] : [];
    return { assigneeId: assignee.userId, title, iconName, points, dueDate, rrule, rotationIds };
  }
  const buildWeeklyRule = (weekday) => buildChoreRule({ frequency: 'weekly', weekdays: [weekday] });

  const doneChores = [
    buildChore(child, 'Wash the car', 'car', 25, { dayOffset: -2 }),
    buildChore(child, 'Practise the piano', 'musical-notes', 10, { dayOffset: -1 }),
    buildChore(childProfile, 'Match the socks', 'basket', 15, { dayOffset: -1 }),
  ];
  const choreIds = await backend.createDocuments(owner, spaceId, 'chores', [
    ...doneChores,
    buildChore(child, 'Feed the cat', 'paw', 10, { rrule: 'FREQ=DAILY' }),
    buildChore(child, 'Lay the table', 'restaurant', 5, { rrule: 'FREQ=DAILY', partner: childProfile }),
    buildChore(child, 'Tidy your room', 'sparkles', 15, { dayOffset: 1, rrule: buildWeeklyRule(6) }),
    buildChore(childProfile, 'Put the toys away', 'cube', 5, { rrule: 'FREQ=DAILY' }),
    buildChore(owner, 'Put the bins out', 'trash', 0, {
      rrule: buildWeeklyRule(getWeekdayIndex(today)),
      partner: adult,
    }),
    buildChore(adult, 'Return the library books', 'book', 0, { dayOffset: -1 }),
    buildChore(guest, 'Water the tomatoes', 'leaf', 0, { dayOffset: 2 }),
  ]);
  const completions = doneChores.map((_chore, index) => ({
    spaceId,
    collection: 'chores',
    documentId: choreIds[index],
    operation: 'completeChore',
    editedAt: getPastTime(family, index === 0 ? 2 : 1),
  }));
  await backend.commitAs(owner.userId, completions);
}

async function seedRoutine(backend, family, { child, name, kind, textsByIconName, doneTodayCount }) {
  const { users, homeSpaceId: spaceId, today } = family;
  const routineId = `${kind}-${child.userId}`;
  const steps = Object.entries(textsByIconName).map(([iconName, text]) => ({ id: iconName, text, iconName }));
  const buildTicks = (dayCount, doneSteps) =>
    doneSteps.map(({ id: stepId }) => {
      const date = addDaysToDate(today, -dayCount);
      return {
        ...{ spaceId, collection: 'routineDays', documentId: getRoutineDayId(routineId, date) },
        operation: 'setRoutineStep',
        fields: { routineId, date, stepId, isDone: true },
        editedAt: dayCount === 0 ? backend.clock.now() : getPastTime(family, dayCount),
      };
    });
  const creation = {
    ...{ spaceId, collection: 'routines', documentId: routineId },
    operation: 'create',
    fields: { childId: child.userId, name, kind, steps, days: EVERY_DAY },
    editedAt: getPastTime(family, 2),
  };
  await backend.commitAs(users.owner.userId, [
    creation,
    ...buildTicks(2, steps),
    ...buildTicks(1, steps),
    ...buildTicks(0, steps.slice(0, doneTodayCount)),
  ]);
}

export async function seedChores(backend, family) {
  const { owner, child, childProfile } = family.users;
  const morning = { name: 'Morning', kind: 'morning', textsByIconName: MORNING_STEPS, doneTodayCount: 2 };
  const bedtime = { name: 'Bedtime', kind: 'bedtime', textsByIconName: BEDTIME_STEPS, doneTodayCount: 0 };
  await seedChoreList(backend, family);
  await seedRoutine(backend, family, { ...morning, child });
  await seedRoutine(backend, family, { ...bedtime, child: childProfile });

  const [rewardId] = await backend.createDocuments(owner, family.homeSpaceId, 'rewards', REWARDS);
  const { title, cost } = REWARDS[0];
  await backend.createDocuments(child, family.homeSpaceId, 'redemptions', [{ rewardId, title, cost }]);
}
