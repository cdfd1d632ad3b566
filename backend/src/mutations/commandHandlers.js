const tickChore = async (...args) => (await import('../chores/tickChore.js')).tickChore(...args);
const setRoutineStep = async (...args) => (await import('../chores/setRoutineStep.js')).setRoutineStep(...args);

/**
 * The server side of each command in a collection definition, by operation name.
 * `handleCommand(mutation, { ...context, membership })` receives validated fields and the caller's membership, checks
 * the caller's permission, and resolves to a result of applyMutation's shape. Its `document` is the target after the
 * command, with the `updatedAt` that it had before.
 */
export const COMMAND_HANDLERS = { completeChore: tickChore, reopenChore: tickChore, setRoutineStep };
