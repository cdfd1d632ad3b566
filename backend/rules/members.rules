match /invites/{code} {
  allow read: if hasRole(spaceId, ['owner']);
}
