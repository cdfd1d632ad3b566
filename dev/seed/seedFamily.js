import { MODULE_IDS } from '@porchlight/common/modules';
import { getLocalDate } from '@porchlight/common/time';
import { seedAddOns } from './seedAddOns.js';
import { seedCalendar } from './seedCalendar.js';
import { seedChat } from './seedChat.js';
import { seedChildProfile } from './seedChildProfile.js';
import { seedChores } from './seedChores.js';
import { seedInvites } from './seedInvites.js';
import { seedLocation } from './seedLocation.js';
import { seedMeals } from './seedMeals.js';
import { seedShopping } from './seedShopping.js';

export const TEST_LOGINS = {
  owner: {
    displayName: 'Maya',
    email: 'maya@porchlight.test',
    description: 'owner of Maple Street, guest in the team',
  },
  adult: { displayName: 'Daniel', email: 'daniel@porchlight.test', description: 'adult in Maple Street' },
  child: { displayName: 'Zoe', email: 'zoe@porchlight.test', description: 'child in Maple Street' },
  guest: { displayName: 'Grandma Rose', email: 'rose@porchlight.test', description: 'guest in Maple Street' },
  coach: {
    displayName: 'Coach Amir',
    email: 'amir@porchlight.test',
    description: 'owner of the team, and in nothing else',
  },
};

const MODULE_SEEDS = [
  seedCalendar,
  seedChat,
  seedShopping,
  seedMeals,
  seedChores,
  seedLocation,
  seedAddOns,
  seedInvites,
];

/** Creates a sample household and team, dated from today. emailPrefix lets a test seed its own copy. */
export async function seedFamily(
  backend,
  { emailPrefix = '', timeZone = Intl.DateTimeFormat().resolvedOptions().timeZone } = {},
) {
  const users = {};
  for (const [key, { displayName, email }] of Object.entries(TEST_LOGINS)) {
    users[key] = await backend.createUser(displayName, { email: emailPrefix + email, emailVerified: true });
  }
  const { owner, adult, child, guest, coach } = users;
  const homeSpaceId = await backend.createSpace(owner, {
    name: 'Maple Street',
    timeZone,
    enabledModules: MODULE_IDS,
    members: { adult, child, guest },
  });
  const teamSpaceId = await backend.createSpace(coach, {
    name: 'Riverside U12',
    type: 'team',
    timeZone,
    members: { guest: owner },
  });
  users.childProfile = await seedChildProfile(backend, { users, homeSpaceId });

  const family = { users, homeSpaceId, teamSpaceId, timeZone, today: getLocalDate(backend.clock.now(), timeZone) };
  for (const seedModule of MODULE_SEEDS) await seedModule(backend, family);
  return family;
}
