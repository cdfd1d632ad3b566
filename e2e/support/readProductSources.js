import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { globSync } from 'tinyglobby';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

/** Returns the product code that can reach Firestore, as `{ [path]: text }`. */
export function readProductSources() {
  const paths = globSync(['{backend,common}/src/**/*.js', 'mobile/src/{api,store,sync,tasks}/**/*.js'], {
    cwd: ROOT_DIRECTORY,
    ignore: ['**/*.test.js', '**/testing/**'],
  });
  return Object.fromEntries(paths.map((path) => [path, readFileSync(join(ROOT_DIRECTORY, path), 'utf8')]));
}
