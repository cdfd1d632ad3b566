import * as v from 'valibot';
import { LIMITS } from '../limits/index.js';
import { createTextSchema, isoDateSchema } from '../schemas/index.js';
import { getInstant } from '../time/index.js';

const optionSchema = v.object({
  text: v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ').trim()),
    v.maxLength(LIMITS.titleLength),
  ),
});

/** Returns `{ index, message }` for the first option that makes `texts` invalid, or null. Blank options are ignored. */
function findOptionIssue(texts) {
  if (texts.filter(Boolean).length < LIMITS.minimumOptionsPerPoll) {
    return { index: Math.max(0, texts.indexOf('')), message: 'pollOptionCount' };
  }
  const lowerCaseTexts = texts.map((text) => text.toLowerCase());
  const index = lowerCaseTexts.findIndex((text, textIndex) => text && lowerCaseTexts.indexOf(text) < textIndex);
  return index < 0 ? null : { index, message: 'pollOptionRepeated' };
}

/** Converts `{ question, options: [{ text }], date, time }`, a local time in timeZone, to the fields of a poll. */
export function createPollFormSchema({ timeZone, getNow }) {
  const getClosesAt = ({ date, time }) => getInstant(`${date}T${time}`, timeZone);
  return v.pipe(
    v.object({
      question: createTextSchema(LIMITS.shortTextLength),
      options: v.array(optionSchema),
      date: isoDateSchema,
      time: v.pipe(v.string(), v.isoTime()),
    }),
    v.rawCheck(({ dataset: { value, issues }, addIssue }) => {
      if (issues) return;
      const addFieldIssue = (message, ...keys) => addIssue({ message, path: keys.map((key) => ({ key })) });
      const optionIssue = findOptionIssue(value.options.map(({ text }) => text));
      if (optionIssue) addFieldIssue(optionIssue.message, 'options', optionIssue.index, 'text');
      if (getClosesAt(value) <= getNow()) addFieldIssue('pollClosingTime', 'time');
    }),
    v.transform((value) => ({
      question: value.question,
      options: value.options.map(({ text }) => text).filter(Boolean),
      closesAt: getClosesAt(value),
    })),
  );
}
