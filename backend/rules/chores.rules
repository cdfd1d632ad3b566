// A missing document is readable because the transaction that creates it reads it first.
function isAdultOrSubject(userIdField) {
  return isMember(spaceId)
    && (getMembership(spaceId).role in ['owner', 'adult'] || resource == null || isCaller(resource.data[userIdField]));
}

match /chores/{choreId} {
  function getChoreServerFieldNames() {
    return ['status', 'doneAt', 'closedAt', 'availableDate', 'nextDueDate', 'pointEntryId'];
  }
  function keepsChoreServerFields(data) {
    return resource == null
      ? data.status == 'open' && !('status' in data.fieldEditedAt)
        && [data.doneAt, data.closedAt, data.availableDate, data.nextDueDate, data.pointEntryId].hasOnly([null])
      : !getChangedFieldNames().hasAny(getChoreServerFieldNames())
        && data.fieldEditedAt.get('status', 0) == resource.data.fieldEditedAt.get('status', 0);
  }
  function isChoreRule(value) {
    return value.matches('FREQ=(DAILY|WEEKLY(;INTERVAL=2)?;BYDAY=(SU|MO|TU|WE|TH|FR|SA)(,(SU|MO|TU|WE|TH|FR|SA)){0,6}'
      + '|MONTHLY;BYMONTHDAY=([1-9]|1[0-9]|2[0-8]|28,29(,30(,31)?)?;BYSETPOS=-1))');
  }
  function isValidChore(data) {
    return isText(data.title, 120) && isId(data.iconName) && isId(data.assigneeId) && isIsoDate(data.dueDate)
      && (data.rrule == null || isChoreRule(data.rrule)) && isIdList(data.rotationIds, 200)
      && isIntegerInRange(data.points, 0, 100);
  }
  allow read: if isAdultOrSubject('assigneeId');
  allow create, update: if hasRole(spaceId, ['owner', 'adult'])
    && isOwnerWrite(spaceId, 'createdBy', getChoreServerFieldNames().concat(
      ['title', 'iconName', 'assigneeId', 'dueDate', 'rrule', 'rotationIds', 'points']))
    && keepsChoreServerFields(request.resource.data)
    && (isTombstone(request.resource.data)
      ? isValidTombstone(getChoreServerFieldNames().concat(['assigneeId']))
      : isValidChore(request.resource.data));
}

match /routines/{routineId} {
  function keepsRoutineServerFields(data) {
    return resource == null
      ? data.streak == 0 && data.lastCompletedDate == null && data.history == null
      : !getChangedFieldNames().hasAny(['childId', 'streak', 'lastCompletedDate', 'history']);
  }
  // One pattern for the three fields keeps 15 steps within the limit of 1,000 expressions.
  function isStep(step) {
    return step.size() == 3 && (step.id + ' ' + step.iconName + ' ' + step.text)
      .matches('(?s)([A-Za-z0-9][A-Za-z0-9_:.-]{0,199} ){2}[^ ].{0,119}');
  }
  // Rules cannot iterate. An index past the end wraps around to a step that is already checked.
  function areSteps(steps, size) {
    return steps is list && size >= 1 && size <= 15
      && isStep(steps[0]) && isStep(steps[1 % size]) && isStep(steps[2 % size]) && isStep(steps[3 % size])
      && isStep(steps[4 % size]) && isStep(steps[5 % size]) && isStep(steps[6 % size]) && isStep(steps[7 % size])
      && isStep(steps[8 % size]) && isStep(steps[9 % size]) && isStep(steps[10 % size]) && isStep(steps[11 % size])
      && isStep(steps[12 % size]) && isStep(steps[13 % size]) && isStep(steps[14 % size]);
  }
  function arePauses(pauses) {
    return pauses is list && pauses.size() <= 30 && pauses.concat(['']).join(' ')
      .matches('([0-9]{4}-[0-9]{2}-[0-9]{2}/[0-9]{4}-[0-9]{2}-[0-9]{2} ){' + string(pauses.size()) + '}');
  }
  function isValidRoutine(data) {
    return isId(data.childId) && isText(data.name, 120) && data.kind in ['morning', 'bedtime', 'other']
      && data.days is list && isIntegerInRange(data.days.size(), 1, 7) && data.days.hasOnly([0, 1, 2, 3, 4, 5, 6])
      && arePauses(data.pauses) && areSteps(data.steps, data.steps.size());
  }
  allow read: if isAdultOrSubject('childId');
  allow create, update: if hasRole(spaceId, ['owner', 'adult'])
    && isOwnerWrite(spaceId, 'createdBy',
      ['childId', 'name', 'kind', 'steps', 'days', 'pauses', 'streak', 'lastCompletedDate', 'history'])
    && keepsRoutineServerFields(request.resource.data)
    && (isTombstone(request.resource.data)
      ? isValidTombstone(['childId', 'streak', 'lastCompletedDate', 'history'])
      : isValidRoutine(request.resource.data));
}

match /routineDays/{routineDayId} {
  allow read: if isAdultOrSubject('childId');
}

match /pointEntries/{pointEntryId} {
  allow read: if isAdultOrSubject('userId');
}

match /rewards/{rewardId} {
  function isValidReward(data) {
    return isText(data.title, 120) && isId(data.iconName) && isIntegerInRange(data.cost, 1, 100000);
  }
  allow read: if hasRole(spaceId, ['owner', 'adult', 'child']);
  allow create, update: if hasRole(spaceId, ['owner'])
    && isOwnerWrite(spaceId, 'createdBy', ['title', 'iconName', 'cost'])
    && (isTombstone(request.resource.data) ? isValidTombstone([]) : isValidReward(request.resource.data));
}

match /redemptions/{redemptionId} {
  function isValidRequest(data) {
    let reward = get(/databases/$(database)/documents/spaces/$(spaceId)/rewards/$(data.rewardId)).data;
    return !isTombstone(data) && data.status == 'requested' && data.decidedAt == null
      && isId(data.rewardId) && data.cost == reward.cost && data.title == reward.title;
  }
  allow read: if hasRole(spaceId, ['owner', 'adult', 'child']) && isAdultOrSubject('childId');
  allow create: if hasRole(spaceId, ['child'])
    && isOwnerWrite(spaceId, 'childId', ['rewardId', 'title', 'cost', 'status', 'decidedAt'])
    && isValidRequest(request.resource.data);
}
