/**
 * Returns null if the caller may have the mutation applied to currentDocument (null when missing), else an error
 * code. `role` is the caller's role in mutation.spaceId. A command's handler checks its own permissions.
 */
export function getPermissionErrorCode(definition, { mutation, currentDocument, userId, role }) {
  if (!definition.operations.includes(mutation.operation)) return 'operation-not-permitted';
  if (!definition.isSpaceScoped) return mutation.documentId === userId ? null : 'not-document-owner';
  if (!definition.writerRoles.includes(role)) return 'role-not-permitted';
  if (!currentDocument || currentDocument[definition.ownerField] === userId) return null;
  return definition.canEditForOwner({ role, mutation }) ? null : 'not-document-owner';
}
