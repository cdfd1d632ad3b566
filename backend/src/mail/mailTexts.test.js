import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';

const getPlaceholdersByKey = (dictionary) =>
  Object.fromEntries(Object.entries(dictionary).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]));

test('defines the same keys and placeholders in Spanish as in English in every mailTexts.js', async () => {
  const paths = globSync('**/mailTexts.js', { cwd: join(import.meta.dirname, '..'), absolute: true });
  assert.notEqual(paths.length, 0);
  for (const path of paths) {
    for (const { en, es } of Object.values(await import(path)))
      assert.deepEqual(getPlaceholdersByKey(es), getPlaceholdersByKey(en), path);
  }
});
