import {
  checklistDefinition,
  choreDefinition,
  eventDefinition,
  listItemDefinition,
  mealSlotDefinition,
  membershipDefinition,
  messageDefinition,
  redemptionDefinition,
  rewardDefinition,
  routineDayDefinition,
  routineDefinition,
  threadDefinition,
} from '@porchlight/common/collections';
import { isModuleAvailable } from '@porchlight/common/modules';
import { selectOwnMembership, selectSpace } from '../store/spaces.js';

// The sources that a device downloads before any screen asks for them, so that they are available offline.

const LIST_DEFINITIONS = { shopping: [listItemDefinition], checklists: [checklistDefinition, listItemDefinition] };

const BACKGROUND_DEFINITIONS = {
  ...LIST_DEFINITIONS,
  calendar: [eventDefinition],
  chat: [threadDefinition, messageDefinition],
  meals: [mealSlotDefinition],
  chores: [choreDefinition],
};

const PERIODIC_DEFINITIONS = {
  routines: [routineDefinition, routineDayDefinition],
  rewards: [rewardDefinition, redemptionDefinition],
};

function selectModuleSources(state, spaceId, definitionsByModuleId) {
  const access = { space: selectSpace(state, spaceId), membership: selectOwnMembership(state, spaceId) };
  const definitions = Object.keys(definitionsByModuleId)
    .filter((moduleId) => isModuleAvailable(moduleId, access))
    .flatMap((moduleId) => definitionsByModuleId[moduleId]);
  return [...new Set(definitions)].map((definition) => ({ spaceId, definition }));
}

/** Synchronized in every space by the background task. */
export function selectBackgroundSources(state, spaceId) {
  return [
    { spaceId, definition: membershipDefinition },
    ...selectModuleSources(state, spaceId, BACKGROUND_DEFINITIONS),
  ];
}

/** Listened to for as long as the space is the open one. */
export function selectListSources(state, spaceId) {
  return selectModuleSources(state, spaceId, LIST_DEFINITIONS);
}

/** Downloaded in the open space at an interval, because a listener would cost reads at every start. */
export function selectPeriodicSources(state, spaceId) {
  return selectModuleSources(state, spaceId, PERIODIC_DEFINITIONS);
}
