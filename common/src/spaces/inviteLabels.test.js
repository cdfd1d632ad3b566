import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { nameListSchema, parseNameList } from './inviteLabels.js';

for (const text of [
  'Ann Lee\nBo\nJosé-Luis',
  '\ufeffAnn Lee\r\n\r\n Bo \r\nJosé-Luis\r\n',
  'Ann\tLee\rBo\t\rJosé-Luis',
  '1. Ann\u00a0Lee\n2) Bo\n10.José-Luis',
  '• Ann Lee,\n- Bo;\n* "José-Luis"\u200b',
  'Ann Lee, Bo; José-Luis,\n',
  'Ann Lee\tBo\tJosé-Luis',
]) {
  test(`parseNameList returns three names for ${JSON.stringify(text)}`, () => {
    assert.deepEqual(parseNameList(text), ['Ann Lee', 'Bo', 'José-Luis']);
  });
}

test('parseNameList keeps duplicates, and commas inside the lines of a multi-line list', () => {
  assert.deepEqual(parseNameList('Lee, Ann\nEmma\nEmma'), ['Lee, Ann', 'Emma', 'Emma']);
});

test('nameListSchema accepts 200 names of 120 characters and rejects input past either limit', () => {
  const getIssue = (text) => v.safeParse(nameListSchema, text).issues?.[0];
  assert.equal(getIssue(`${'x'.repeat(120)}\n`.repeat(200)), undefined);
  assert.equal(getIssue('Ann\n'.repeat(201)).message, 'nameCount');
  assert.equal(getIssue(`Ann\n${'x'.repeat(121)}`).message, 'nameLength');
  assert.equal(getIssue(' \n-\n').type, 'non_empty');
});
