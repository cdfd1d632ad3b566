import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';
import { transformSync } from '@babel/core';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

const SOURCE = `
  import 'polyfill';
  import { defineTask } from 'expo-task-manager';
  import * as library from 'library';
  import Screen from './Screen.js';
  export const getImports = () => [defineTask, library, Screen];
`;

for (const [projectName, platform] of [
  ['mobile', 'ios'],
  ['mobile', 'android'],
  ['dev', 'web'],
]) {
  test(`defers default and namespace imports until their first use, for platform=${platform}`, () => {
    const { code } = transformSync(SOURCE, {
      cwd: join(ROOT_DIRECTORY, projectName),
      filename: join(ROOT_DIRECTORY, 'mobile/src/example.js'),
      caller: { name: 'metro', bundler: 'metro', platform, supportsStaticESM: true },
    });
    const specifiers = [];
    const exports = {};
    function requireModule(specifier) {
      if (!specifier.startsWith('@babel/runtime')) specifiers.push(specifier);
      return { default: (module) => module };
    }

    runInNewContext(code, { exports, require: requireModule });
    assert.deepEqual(specifiers, ['polyfill', 'expo-task-manager']);
    exports.getImports();
    assert.deepEqual(specifiers.slice(2), ['library', './Screen.js']);
  });
}
