function hasMapAccess() {
  return isMember(spaceId) && (getMembership(spaceId).role != 'guest' || getMembership(spaceId).canViewMap == true);
}

function isNumberInRange(value, minimum, maximum) {
  return value is number && value >= minimum && value <= maximum;
}

function hasValidPosition(data) {
  return isNumberInRange(data.lat, -90, 90) && isNumberInRange(data.lng, -180, 180);
}

// A time far ahead would block every later write.
function isPastInstant(value) {
  return isIntegerInRange(value, 0, request.time.toMillis() + 300000);
}

function isOwnLocationWrite(userId, fieldNames) {
  let data = request.resource.data;
  return isCaller(userId) && data.userId == userId && data.spaceId == spaceId && data.updatedAt == request.time
    && data.keys().hasOnly(fieldNames.concat(['userId', 'spaceId', 'updatedAt']));
}

match /locationPoints/{userId} {
  function isValidTimeList(times) {
    return times is list && times.size() <= 2
      && (times.size() == 0 || (isPastInstant(times[0]) && isPastInstant(times[times.size() - 1])));
  }
  function isValidPoint(data) {
    return hasValidPosition(data) && isNumberInRange(data.accuracyM, 0, 100000) && data.needsConfirmation is bool
      && isValidTimeList(data.extraUploadTimes)
      && isPastInstant(data.recordedAt) && isPastInstant(data.sharingStartedAt)
      && (resource == null
        || (data.recordedAt > resource.data.recordedAt && data.sharingStartedAt >= resource.data.sharingStartedAt));
  }
  allow read: if hasMapAccess();
  allow create, update: if hasMapAccess()
    && 'map' in get(/databases/$(database)/documents/spaces/$(spaceId)).data.enabledModules
    && isOwnLocationWrite(userId,
      ['lat', 'lng', 'accuracyM', 'recordedAt', 'sharingStartedAt', 'needsConfirmation', 'extraUploadTimes'])
    && isValidPoint(request.resource.data);
  allow delete: if isMember(spaceId) && isCaller(userId);
}

// Which of a member's devices changed the switch last, and so reports for them.
match /locationSwitches/{userId} {
  allow get: if isMember(spaceId) && isCaller(userId);
  allow create, update: if isMember(spaceId) && isOwnLocationWrite(userId, ['switchedAt', 'revocationKey'])
    && isPastInstant(request.resource.data.switchedAt)
    && (request.resource.data.revocationKey == null
      || request.resource.data.revocationKey.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}'))
    && (resource == null || request.resource.data.switchedAt >= resource.data.switchedAt);
}

match /safeZones/{zoneId} {
  function isValidZone(data) {
    return isText(data.name, 120) && hasValidPosition(data) && isIntegerInRange(data.radiusM, 50, 2000)
      && isIdList(data.watchedUserIds, 200);
  }
  allow read: if hasMapAccess();
  allow create, update: if hasRole(spaceId, ['owner'])
    && isOwnerWrite(spaceId, 'createdBy', ['name', 'lat', 'lng', 'radiusM', 'watchedUserIds'])
    && (isTombstone(request.resource.data) ? isValidTombstone([]) : isValidZone(request.resource.data));
}

match /zoneStates/{stateId} {
  allow read: if hasMapAccess();
}
