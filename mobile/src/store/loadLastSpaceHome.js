import {
  choreDefinition,
  countdownDefinition,
  eventDefinition,
  mealSlotDefinition,
  membershipDefinition,
  pollDefinition,
  redemptionDefinition,
  threadDefinition,
  voteDefinition,
} from '@porchlight/common/collections';
import { ownReadReceiptDefinition } from './chat/readMarks.js';
import { getLastSpaceId } from './spaces.js';

const SPACE_HOME_DEFINITIONS = [
  membershipDefinition,
  eventDefinition,
  choreDefinition,
  mealSlotDefinition,
  countdownDefinition,
  pollDefinition,
  voteDefinition,
  redemptionDefinition,
  threadDefinition,
  ownReadReceiptDefinition,
];

/** Loads from the device what the first screen shows, so that it renders once and none of its sections moves. */
export async function loadLastSpaceHome(session) {
  const spaceId = getLastSpaceId(session);
  if (!spaceId) return;
  await Promise.all(SPACE_HOME_DEFINITIONS.map((definition) => session.sync.loadPreview({ spaceId, definition })));
}
