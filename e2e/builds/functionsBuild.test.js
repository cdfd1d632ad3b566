import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { findForbiddenModules } from './findForbiddenModules.js';

const BUILD_DIRECTORY = join(ROOT_DIRECTORY, 'backend/dist');
const PRINT_ENDPOINTS_SCRIPT =
  "JSON.stringify(Object.entries(require('./index.js')).map(([name, { __endpoint }]) => ({ name, ...__endpoint })))";

const readBuildFile = (name) => JSON.parse(readFileSync(join(BUILD_DIRECTORY, name), 'utf8'));

before(() => execFileSync('npm', ['run', 'build', '--workspace', 'backend'], { cwd: ROOT_DIRECTORY }));

test('builds the functions without dev/, advertising or analytics modules', () => {
  const { sources } = readBuildFile('index.js.map');
  assert.ok(sources.some((path) => path.endsWith('/mutations/applyMutation.js')));
  assert.deepEqual(findForbiddenModules(sources), []);
});

test('names a runtime that Firebase accepts', () => {
  assert.match(readBuildFile('package.json').engines.node, /^(22|24)$/);
});

test('installs and loads outside the checkout, and exports only second-generation functions', (context) => {
  const cwd = createTemporaryDirectory(context);
  for (const name of ['index.js', 'package.json']) copyFileSync(join(BUILD_DIRECTORY, name), join(cwd, name));
  execFileSync('npm', ['install', '--prefix', cwd, '--prefer-offline', '--no-audit', '--loglevel=error'], { cwd });

  const endpoints = JSON.parse(
    execFileSync(process.execPath, ['--print', PRINT_ENDPOINTS_SCRIPT], {
      cwd,
      env: { GCLOUD_PROJECT: 'demo-porchlight', METADATA_SERVER_DETECTION: 'none' },
    }),
  );
  assert.deepEqual(
    endpoints.filter(({ platform }) => platform !== 'gcfv2'),
    [],
  );
  const commitMutations = endpoints.find(({ name }) => name === 'commitMutations');
  assert.deepEqual([commitMutations.callableTrigger, commitMutations.secretEnvironmentVariables], [{}, null]);
});
