import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { before, test } from 'node:test';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory.js';
import { findForbiddenModules, getPackageName } from './findForbiddenModules.js';
import {
  buildFunctions,
  evaluateScript,
  FUNCTIONS_BUILD_DIRECTORY,
  loadBareSdk,
  loadFunctionsEntry,
} from './functionsEntry.js';

const PRINT_ENDPOINTS_SCRIPT =
  "JSON.stringify(Object.entries(require('./index.js')).map(([name, { __endpoint }]) => ({ name, ...__endpoint })))";

/** Any other bundled library must be imported on first use. */
const START_UP_PACKAGE_NAMES = ['content-disposition', 'date-fns', 'dequal', 'valibot'];

const readJsonFile = (...pathSegments) => JSON.parse(readFileSync(join(...pathSegments), 'utf8'));

before(buildFunctions);

test('builds the functions without dev/, advertising or analytics modules', () => {
  const { sources } = readJsonFile(FUNCTIONS_BUILD_DIRECTORY, 'index.js.map');
  assert.ok(sources.some((path) => path.endsWith('/mutations/applyMutation.js')));
  assert.deepEqual(findForbiddenModules(sources), []);
});

test('names a runtime that Firebase accepts', () => {
  assert.match(readJsonFile(FUNCTIONS_BUILD_DIRECTORY, 'package.json').engines.node, /^(22|24)$/);
});

test('loads no installed module at start-up that the bare Firebase SDKs do not load', async () => {
  const baselinePaths = new Set((await loadBareSdk()).modulePaths);
  assert.deepEqual(
    (await loadFunctionsEntry()).modulePaths.filter((path) => !baselinePaths.has(path)),
    [join(FUNCTIONS_BUILD_DIRECTORY, 'index.js')],
  );
});

test('evaluates no bundled library at start-up other than START_UP_PACKAGE_NAMES', async (context) => {
  const coverageDirectory = createTemporaryDirectory(context);
  await loadFunctionsEntry({ environment: { NODE_V8_COVERAGE: coverageDirectory } });
  const { result } = readJsonFile(coverageDirectory, readdirSync(coverageDirectory)[0]);
  // esbuild wraps each bundled module in a function that is named after its path.
  const packageNames = result
    .find(({ url }) => url.endsWith('/backend/dist/index.js'))
    .functions.flatMap(({ functionName, ranges }) => (ranges[0].count > 0 && getPackageName(functionName)) || []);
  assert.ok(packageNames.includes('valibot'));
  assert.deepEqual(
    packageNames.filter((name) => !START_UP_PACKAGE_NAMES.includes(name)),
    [],
  );
});

test('installs and loads outside the checkout, and exports only second-generation functions', async (context) => {
  const cwd = createTemporaryDirectory(context);
  for (const name of ['index.js', 'package.json']) copyFileSync(join(FUNCTIONS_BUILD_DIRECTORY, name), join(cwd, name));
  execFileSync('npm', ['install', '--prefix', cwd, '--prefer-offline', '--no-audit', '--loglevel=error'], { cwd });

  const endpoints = await evaluateScript(PRINT_ENDPOINTS_SCRIPT, { cwd });
  assert.deepEqual(
    endpoints.filter(({ platform }) => platform !== 'gcfv2'),
    [],
  );
  const commitMutations = endpoints.find(({ name }) => name === 'commitMutations');
  assert.deepEqual([commitMutations.callableTrigger, commitMutations.secretEnvironmentVariables], [{}, null]);
});
