import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { createPollFormSchema, summarizePollResults } from './index.js';

const formSchema = createPollFormSchema({ timeZone: 'Europe/Madrid', getNow: () => Date.parse('2030-07-20T10:00Z') });

function parseForm(optionTexts, time = '12:01') {
  const options = optionTexts.map((text) => ({ text }));
  const { output, issues } = v.safeParse(formSchema, { question: ' Where? ', options, date: '2030-07-20', time });
  return issues?.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`) ?? output;
}

test('drops blank options and converts the local closing time', () => {
  assert.deepEqual(parseForm([' Beach', ' ', 'The\nzoo']), {
    question: 'Where?',
    options: ['Beach', 'The zoo'],
    closesAt: Date.parse('2030-07-20T10:01Z'),
  });
});

test('names the field of a missing option, a repeated option and a closing time that has passed', () => {
  assert.deepEqual(parseForm(['Beach', ' ']), ['options.1.text: pollOptionCount']);
  assert.deepEqual(parseForm(['Beach', 'Zoo', 'beach ']), ['options.2.text: pollOptionRepeated']);
  assert.deepEqual(parseForm(['Beach', 'Zoo'], '12:00'), ['time: pollClosingTime']);
});

test('marks every tied option as a winner, and none without votes', () => {
  const describeRows = (results) =>
    summarizePollResults({ options: ['a', 'b', 'c'], results }).rows.map((row) => `${row.percent} ${row.isWinner}`);
  assert.deepEqual(describeRows([2, 1, 2]), ['40 true', '20 false', '40 true']);
  assert.deepEqual(describeRows([0, 0, 0]), ['0 false', '0 false', '0 false']);
});
