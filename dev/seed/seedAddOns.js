import { getVoteId } from '@porchlight/common/polls';
import { addDaysToDate, getInstant } from '@porchlight/common/time';
import { createListItems } from './seedShopping.js';

/** `votes` are `[user, optionIndex]` pairs. Resolves to the poll's id. */
async function createPoll(backend, author, spaceId, { votes = [], ...poll }) {
  const [pollId] = await backend.createDocuments(author, spaceId, 'polls', [poll]);
  for (const [user, optionIndex] of votes) {
    await backend.createDocuments(user, spaceId, 'votes', [
      { id: getVoteId(pollId, user.userId), pollId, optionIndex },
    ]);
  }
  return pollId;
}

async function seedPolls(backend, { users, homeSpaceId, teamSpaceId, timeZone, today }) {
  const getEveningInstant = (dayOffset) => getInstant(`${addDaysToDate(today, dayOffset)}T18:00`, timeZone);
  await createPoll(backend, users.adult, homeSpaceId, {
    question: 'Where shall we go at the weekend?',
    options: ['The beach', 'Science museum', 'Bike ride and picnic'],
    closesAt: getEveningInstant(2),
    votes: [[users.child, 0]],
  });
  await createPoll(backend, users.coach, teamSpaceId, {
    question: 'Which colour for the new away kit?',
    options: ['Navy', 'Orange', 'White'],
    closesAt: getEveningInstant(5),
  });

  const pollId = await createPoll(backend, users.owner, homeSpaceId, {
    question: 'What shall we call the kitten?',
    options: ['Biscuit', 'Pepper', 'Moon'],
    closesAt: getEveningInstant(1),
    votes: [
      [users.owner, 1],
      [users.adult, 0],
      [users.child, 0],
      [users.guest, 0],
    ],
  });
  // The product accepts no closing time in the past.
  await backend.firestore.doc(`spaces/${homeSpaceId}/polls/${pollId}`).update({ closesAt: getEveningInstant(-3) });
  await backend.callAs(users.owner.userId, 'closePoll', { spaceId: homeSpaceId, pollId });
}

async function createChecklist(backend, author, spaceId, { name, texts, checkedCount }) {
  const [listId] = await backend.createDocuments(author, spaceId, 'checklists', [{ name }]);
  const items = texts.map((text, index) => ({ text, checked: index < checkedCount }));
  await createListItems(backend, author, { spaceId, listId }, items);
}

export async function seedAddOns(backend, family) {
  const { users, homeSpaceId, teamSpaceId, today } = family;
  await backend.createDocuments(users.owner, homeSpaceId, 'countdowns', [
    { title: 'Zoe’s birthday', targetDate: addDaysToDate(today, 12) },
    { title: 'Camping at the lake', targetDate: addDaysToDate(today, 47) },
    { title: 'The kitten comes home', targetDate: addDaysToDate(today, -9) },
  ]);
  await seedPolls(backend, family);
  await createChecklist(backend, users.owner, homeSpaceId, {
    name: 'Camping trip',
    texts: ['Tent and pegs', 'Sleeping bags', 'Camping stove', 'Head torches', 'First-aid kit', 'Marshmallows'],
    checkedCount: 2,
  });
  await createChecklist(backend, users.adult, homeSpaceId, {
    name: 'Swimming bag',
    texts: ['Costume', 'Goggles', 'Towel', 'Locker coin'],
    checkedCount: 4,
  });
  await createChecklist(backend, users.coach, teamSpaceId, {
    name: 'Match day',
    texts: ['Balls and pump', 'Bibs', 'Corner flags', 'Half-time oranges'],
    checkedCount: 1,
  });
}
