import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { globSync } from 'tinyglobby';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';
import { runExpo } from '../../dev/scripts/spawnExpo.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { findForbiddenModules } from './findForbiddenModules.js';

for (const platform of ['android', 'ios']) {
  test(`bundles the production entry for ${platform} without dev/, advertising or analytics modules`, async (context) => {
    const outputDirectory = createTemporaryDirectory(context);
    // Hermes' compiler has no build for Linux on Arm.
    const bytecodeOptions = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
    await runExpo(
      ['export', '--platform', platform, '--source-maps', '--output-dir', outputDirectory, ...bytecodeOptions],
      { cwd: join(ROOT_DIRECTORY, 'mobile') },
    );

    const modulePaths = globSync('**/*.map', { cwd: outputDirectory, absolute: true }).flatMap(
      (path) => JSON.parse(readFileSync(path, 'utf8')).sources,
    );
    assert.ok(modulePaths.some((path) => path.endsWith('/services/createFirebaseClient.js')));
    assert.deepEqual(findForbiddenModules(modulePaths), []);
  });
}
