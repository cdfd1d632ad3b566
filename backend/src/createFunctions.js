import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as accounts from './accounts/index.js';
import * as attachments from './attachments/index.js';
import * as chat from './chat/index.js';
import * as chores from './chores/index.js';
import * as invites from './invites/index.js';
import * as location from './location/index.js';
import * as mutations from './mutations/index.js';
import * as notifications from './notifications/index.js';
import * as polls from './polls/index.js';
import * as privacy from './privacy/index.js';
import * as rewards from './rewards/index.js';
import * as spaces from './spaces/index.js';

// Every export of a domain's index.js is the result of a define* call, and is deployed under its export name.
const FUNCTION_DEFINITIONS = {
  ...accounts,
  ...attachments,
  ...chat,
  ...chores,
  ...invites,
  ...location,
  ...mutations,
  ...notifications,
  ...polls,
  ...privacy,
  ...rewards,
  ...spaces,
};

/** Returns the Cloud Functions by name. Every handler receives these services as its `context`. */
export function createFunctions({ firestore = getFirestore(), auth = getAuth(), ...services }) {
  const context = { firestore, auth, ...services };
  return Object.fromEntries(
    Object.entries(FUNCTION_DEFINITIONS).map(([name, createFunction]) => [name, createFunction(context)]),
  );
}
