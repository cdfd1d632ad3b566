import { handleChatAccessChange } from '../chat/handleChatAccessChange.js';
import { handleChoreAccessChange } from '../chores/handleChoreAccessChange.js';
import { handleLocationAccessChange } from '../location/handleLocationAccessChange.js';
import { handleNotificationAccessChange } from '../notifications/handleNotificationAccessChange.js';
import { reassignDocuments } from './reassignDocuments.js';

const HANDLERS = [
  handleLocationAccessChange,
  handleNotificationAccessChange,
  handleChoreAccessChange,
  handleChatAccessChange,
  reassignDocuments,
];

/**
 * Lets each module clean up after a change of role or canViewMap, or a removal. `change` is
 * `{ spaceId, userId, membership }`, with the new membership or null. Every handler is idempotent.
 */
export async function runAccessChangeHandlers(context, change) {
  await Promise.all(HANDLERS.map((handleAccessChange) => handleAccessChange(context, change)));
}
