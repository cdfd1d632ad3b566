function acceptsNotification(user, { spaceId, moduleId, params }) {
  if (!user || user.deletionRequestedAt || !user.spaceIds.includes(spaceId)) return false;
  return !user.mutedModuleIds.includes(moduleId) && !user.mutedThreadKeys.includes(`${spaceId}:${params.threadId}`);
}

/**
 * Sends a notification (see notificationDefinition) to each of userIds who is not actorId, is still a member and has
 * not muted it. `id` must be derived from the cause, so that a repeated trigger sends nothing twice.
 */
export async function notifyUsers({ firestore, pushGateway }, userIds, { id, params = {}, actorId = null, ...fields }) {
  const payload = { ...fields, id: `${fields.spaceId}_${id}`, params, actorId };
  const recipientIds = [...new Set(userIds)].filter((userId) => userId !== actorId);
  if (recipientIds.length === 0) return;
  const snapshots = await firestore.getAll(...recipientIds.map((userId) => firestore.doc(`users/${userId}`)));
  const recipients = snapshots.filter((snapshot) => acceptsNotification(snapshot.data(), payload));
  await Promise.all(recipients.map((recipient) => pushGateway.send(recipient.id, payload)));
}
