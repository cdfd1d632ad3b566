import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import en from './en/index.js';
import es from './es/index.js';

const getPlaceholders = (text) => [...new Set(text.match(/{{.+?}}/g))].sort();
const isDefined = (key) => key in en || `${key}_other` in en;

function findSourceMatches(globPattern, expression) {
  const cwd = join(import.meta.dirname, '../../..');
  const paths = globSync(globPattern, { cwd, absolute: true, ignore: '**/*.test.js' });
  const matches = paths.flatMap((path) =>
    [...readFileSync(path, 'utf8').matchAll(expression)].map((match) => match[1]),
  );
  assert.notEqual(matches.length, 0);
  return matches;
}

test('defines the same keys and placeholders in Spanish as in English', () => {
  assert.deepEqual(Object.keys(es).sort(), Object.keys(en).sort());
  for (const key of Object.keys(en)) assert.deepEqual(getPlaceholders(es[key]), getPlaceholders(en[key]), key);
});

test('defines every literal key that the app translates', () => {
  const usedKeys = findSourceMatches('mobile/src/**/*.js', /(?:\bt\(\s*|labelKey: )'([^']+)'/g);
  assert.deepEqual(
    usedKeys.filter((key) => !isDefined(key)),
    [],
  );
});

test('defines a message for every errorCode', () => {
  const expression = /(?:createRejection\(\s*'[\w-]+',\s*|rejectMutation\(|AppError\(|errorCode: )'([\w-]+)'/g;
  const errorCodes = findSourceMatches('{backend,common,mobile}/src/**/*.js', expression);
  assert.deepEqual(
    errorCodes.filter((errorCode) => !isDefined(`error.${errorCode}`)),
    [],
  );
});
