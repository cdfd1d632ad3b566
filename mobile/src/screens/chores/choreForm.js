import { buildChoreRule, CHORE_FREQUENCIES, parseChoreRule } from '@porchlight/common/chores';
import { choreDefinition } from '@porchlight/common/collections';
import { userIdsSchema } from '@porchlight/common/schemas';
import { getWeekdayIndex } from '@porchlight/common/time';
import * as v from 'valibot';

const DEFAULT_POINTS = 5;

/** Accepts only digits, because "1.000" and "1,5" mean different numbers in different regions. */
export function createTypedIntegerSchema(integerSchema) {
  return v.pipe(v.string(), v.trim(), v.nonEmpty(), v.digits('integer'), v.transform(Number), integerSchema);
}

/** An overdue chore may keep its date. */
export function createChoreFormSchema({ chore, today }) {
  const { title, iconName, assigneeId, dueDate, points } = choreDefinition.schema.entries;
  return v.object({
    title,
    iconName,
    assigneeId,
    dueDate: v.pipe(
      dueDate,
      v.check((date) => date >= today || date === chore?.dueDate, 'choreDueDatePast'),
    ),
    frequency: v.picklist(CHORE_FREQUENCIES),
    weekdays: v.array(v.number()),
    partnerIds: userIdsSchema,
    points: createTypedIntegerSchema(points),
  });
}

export function getChoreFormValues({ rotationIds = [], rrule, assigneeId, dueDate, ...chore }) {
  const { title = '', iconName = 'star', points = DEFAULT_POINTS } = chore;
  const { frequency, weekdays } = parseChoreRule(rrule);
  const assigneeIndex = rotationIds.indexOf(assigneeId);
  const partnerIds = [...rotationIds.slice(assigneeIndex + 1), ...rotationIds.slice(0, Math.max(0, assigneeIndex))];
  return { title, iconName, assigneeId, dueDate, frequency, weekdays, partnerIds, points: String(points) };
}

/** Until the user picks days, a weekly chore repeats on the weekday of its dueDate. */
export function getChosenWeekdays({ weekdays, dueDate }) {
  return weekdays.length > 0 ? weekdays : [getWeekdayIndex(dueDate)];
}

/** A chore for the 31st that falls on 28 February keeps its day of the month unless its date is changed. */
export function getChoreFormRule(values, chore) {
  const { frequency, dueDate } = values;
  const keptMonthDay = dueDate === chore?.dueDate ? parseChoreRule(chore.rrule).monthDay : null;
  const monthDay = keptMonthDay ?? Number(dueDate.slice(-2));
  return buildChoreRule({ frequency, weekdays: getChosenWeekdays(values), monthDay });
}

export function getChoreFields(values, chore) {
  const { title, iconName, assigneeId, dueDate, points } = values;
  const rrule = getChoreFormRule(values, chore);
  const partnerIds = values.partnerIds.filter((userId) => userId !== assigneeId);
  const rotationIds = rrule && partnerIds.length > 0 ? [assigneeId, ...partnerIds] : [];
  return { title, iconName, assigneeId, dueDate, points, rrule, rotationIds };
}
