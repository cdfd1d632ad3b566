import { randomUUID } from 'node:crypto';
import { buildEventTimeFields, buildExceptionFields, getExceptionId } from '@porchlight/common/calendar';
import { addDaysToDate, getWeekdayIndex } from '@porchlight/common/time';

const [MONDAY, WEDNESDAY, FRIDAY, SATURDAY] = [1, 3, 5, 6];

export async function seedCalendar(backend, { users, homeSpaceId, teamSpaceId, timeZone, today }) {
  const [maya, daniel, zoe, rose] = [users.owner, users.adult, users.child, users.guest].map(({ userId }) => userId);
  const getDate = (dayOffset) => addDaysToDate(today, dayOffset);
  const countDaysTo = (weekdayIndex) => (weekdayIndex - getWeekdayIndex(today) + 7) % 7;
  const buildHours = (dayOffset, start, end) =>
    buildEventTimeFields({ start: `${getDate(dayOffset)}T${start}`, end: `${getDate(dayOffset)}T${end}` }, timeZone);
  const buildDays = (dayOffset, dayCount = 1) =>
    buildEventTimeFields({ start: getDate(dayOffset), end: getDate(dayOffset + dayCount - 1) }, timeZone);

  const piano = {
    id: randomUUID(),
    title: 'Piano lesson',
    ...buildHours(-21, '16:30', '17:15'),
    rrule: 'FREQ=WEEKLY',
    location: 'Mrs Okafor’s, 12 Elm Road',
    note: 'Bring the blue book and the practice diary.',
    assigneeIds: [zoe],
    reminderMinutes: 30,
  };
  await backend.createDocuments(users.owner, homeSpaceId, 'events', [
    piano,
    {
      ...buildExceptionFields({ ...piano, source: 'manual' }, getDate(14)),
      id: getExceptionId(piano.id, getDate(14)),
      isCancelled: true,
    },
    { title: 'Dentist', ...buildHours(0, '09:30', '10:15'), location: 'Bridge Street Dental', assigneeIds: [maya] },
    {
      title: 'Yoga',
      ...buildHours(countDaysTo(MONDAY) - 28, '19:00', '20:00'),
      rrule: 'FREQ=WEEKLY;BYDAY=MO',
      assigneeIds: [maya],
    },
    {
      title: 'Parents’ evening',
      ...buildHours(5, '18:00', '19:00'),
      location: 'Oakfield School',
      assigneeIds: [maya, daniel],
      reminderMinutes: 60,
    },
    { title: 'Grandma Rose’s birthday', ...buildDays(12), rrule: 'FREQ=YEARLY', reminderMinutes: 1440 },
    { title: 'Weekend at the lake', ...buildDays(countDaysTo(FRIDAY) + 14, 3), location: 'Pine Cabin' },
    { title: 'Library with Grandma', ...buildHours(1, '10:30', '12:00'), assigneeIds: [zoe, rose] },
  ]);
  await backend.createDocuments(users.adult, homeSpaceId, 'events', [
    { title: 'Pizza night', ...buildHours(countDaysTo(FRIDAY) - 28, '18:30', '20:00'), rrule: 'FREQ=WEEKLY;BYDAY=FR' },
    { title: 'Recycling', ...buildDays(countDaysTo(WEDNESDAY) - 28), rrule: 'FREQ=WEEKLY;INTERVAL=2;BYDAY=WE' },
    { title: 'Car service', ...buildHours(1, '10:00', '11:30'), location: 'Hill’s Garage', assigneeIds: [daniel] },
    { title: 'Work trip', ...buildDays(7, 3), assigneeIds: [daniel] },
  ]);
  await backend.createDocuments(users.coach, teamSpaceId, 'events', [
    { title: 'Training', ...buildHours(-14, '17:00', '18:15'), rrule: 'FREQ=WEEKLY', location: 'Riverside Park' },
    {
      title: 'Match against Hillside',
      ...buildHours(countDaysTo(SATURDAY), '10:00', '11:30'),
      note: 'Meet at 9:30 in the away kit.',
      reminderMinutes: 60,
    },
  ]);
}
