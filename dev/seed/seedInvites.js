const FAMILY_LABELS = ['Chen family', 'Novak family', 'Okafor family', 'Patel family'];

export async function seedInvites(backend, { users, homeSpaceId, teamSpaceId }) {
  await backend.callAs(users.owner.userId, 'createInvite', { spaceId: homeSpaceId, role: 'guest' });
  await backend.callAs(users.coach.userId, 'createLabeledInvites', {
    spaceId: teamSpaceId,
    batchId: 'seed',
    role: 'guest',
    labels: FAMILY_LABELS,
  });
}
