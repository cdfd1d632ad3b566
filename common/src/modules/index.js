import * as v from 'valibot';
import { LIMITS } from '../limits/index.js';
import { idSchema } from '../schemas/index.js';
import { ALL_ROLES, GROUP_SPACE_TYPES, hasMapAccess, SPACE_TYPES } from '../spaces/index.js';

const FAMILY_SPACE_TYPES = ['household', 'coparent'];
const FAMILY_ROLES = ['owner', 'adult', 'child'];

/** In display order. `defaultSpaceTypes` lists the types in which a new space enables the module. */
export const MODULE_DEFINITIONS = [
  { id: 'calendar', roles: ALL_ROLES, collections: ['events'], defaultSpaceTypes: SPACE_TYPES },
  {
    id: 'chat',
    roles: ALL_ROLES,
    collections: ['threads', 'messages', 'readReceipts'],
    defaultSpaceTypes: SPACE_TYPES,
  },
  { id: 'shopping', roles: ALL_ROLES, collections: ['listItems'], defaultSpaceTypes: [...FAMILY_SPACE_TYPES, 'other'] },
  { id: 'meals', roles: ALL_ROLES, collections: ['mealSlots'], defaultSpaceTypes: ['household'] },
  { id: 'chores', roles: ALL_ROLES, collections: ['chores'], defaultSpaceTypes: FAMILY_SPACE_TYPES },
  {
    id: 'routines',
    roles: FAMILY_ROLES,
    collections: ['routines', 'routineDays'],
    defaultSpaceTypes: FAMILY_SPACE_TYPES,
  },
  {
    id: 'rewards',
    roles: FAMILY_ROLES,
    collections: ['rewards', 'redemptions', 'pointEntries'],
    defaultSpaceTypes: FAMILY_SPACE_TYPES,
  },
  {
    id: 'map',
    roles: ALL_ROLES,
    collections: ['locationPoints', 'safeZones', 'zoneStates'],
    defaultSpaceTypes: ['household'],
    isGranted: hasMapAccess,
  },
  { id: 'countdowns', roles: ALL_ROLES, collections: ['countdowns'], defaultSpaceTypes: [] },
  { id: 'polls', roles: ALL_ROLES, collections: ['polls', 'votes'], defaultSpaceTypes: GROUP_SPACE_TYPES },
  {
    id: 'checklists',
    roles: ALL_ROLES,
    collections: ['checklists', 'listItems'],
    defaultSpaceTypes: ['coparent', ...GROUP_SPACE_TYPES],
  },
];

export const MODULE_IDS = MODULE_DEFINITIONS.map(({ id }) => id);

/** Accepts unknown ids, so that a space stays readable when a later release adds a module to it. */
export const moduleIdsSchema = v.pipe(v.array(idSchema), v.maxLength(LIMITS.modulesPerSpace));

export function getDefaultModuleIds(spaceType) {
  return MODULE_DEFINITIONS.filter(({ defaultSpaceTypes }) => defaultSpaceTypes.includes(spaceType)).map(
    ({ id }) => id,
  );
}

/** Returns true if the space enables moduleId and the membership may open it. */
export function isModuleAvailable(moduleId, { space, membership }) {
  const { roles, isGranted = () => true } = MODULE_DEFINITIONS.find(({ id }) => id === moduleId);
  return space.enabledModules.includes(moduleId) && roles.includes(membership.role) && isGranted(membership);
}
