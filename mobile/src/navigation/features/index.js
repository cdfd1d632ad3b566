import { authenticationFeature } from './authentication.js';
import { calendarFeature } from './calendar.js';
import { chatFeature } from './chat.js';
import { checklistsFeature } from './checklists.js';
import { choresFeature } from './chores.js';
import { countdownsFeature } from './countdowns.js';
import { flyerFeature } from './flyer.js';
import { mapFeature } from './map.js';
import { mealsFeature } from './meals.js';
import { membersFeature } from './members.js';
import { notificationsFeature } from './notifications.js';
import { pollsFeature } from './polls.js';
import { privacyFeature } from './privacy.js';
import { rewardsFeature } from './rewards.js';
import { routinesFeature } from './routines.js';
import { settingsFeature } from './settings.js';
import { shoppingFeature } from './shopping.js';
import { spacesFeature } from './spaces.js';

/** In the order of tiles, tabs, quick-add entries and slot contents. */
export const FEATURES = [
  authenticationFeature,
  spacesFeature,
  membersFeature,
  calendarFeature,
  flyerFeature,
  chatFeature,
  shoppingFeature,
  mealsFeature,
  choresFeature,
  routinesFeature,
  rewardsFeature,
  mapFeature,
  countdownsFeature,
  pollsFeature,
  checklistsFeature,
  notificationsFeature,
  settingsFeature,
  privacyFeature,
];

export function getRoutes(scope) {
  return FEATURES.flatMap(({ moduleId, routes }) => routes.map((route) => ({ moduleId, ...route }))).filter(
    (route) => route.scope === scope,
  );
}
