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
import { isModuleAvailable, MODULE_DEFINITIONS } from '@porchlight/common/modules';
import { selectOwnMembership, selectSpace } from '../store/spaces.js';

// The sources that a device downloads before any screen asks for them, so that they are available offline.

const LIST_DEFINITIONS = [checklistDefinition, listItemDefinition];
const PERIODIC_DEFINITIONS = [routineDefinition, routineDayDefinition, rewardDefinition, redemptionDefinition];
const BACKGROUND_DEFINITIONS = [
  ...LIST_DEFINITIONS,
  eventDefinition,
  threadDefinition,
  messageDefinition,
  mealSlotDefinition,
  choreDefinition,
];

/** Leaves out the collections of modules that are off, or that the user's role may not open. */
function selectModuleSources(state, spaceId, definitions) {
  const access = { space: selectSpace(state, spaceId), membership: selectOwnMembership(state, spaceId) };
  const availableModules = MODULE_DEFINITIONS.filter(({ id }) => isModuleAvailable(id, access));
  return definitions
    .filter(({ collection }) => availableModules.some(({ collections }) => collections.includes(collection)))
    .map((definition) => ({ spaceId, definition }));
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
