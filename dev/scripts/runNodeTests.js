// Usage: node dev/scripts/runNodeTests.js GLOB... Node 20's `--test` does not expand globs.
import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';
import { exitWithMessage } from './environment.js';

const patterns = process.argv.slice(2);
const paths = globSync(patterns, { ignore: ['**/node_modules/**', '**/*.native.test.js'] });
if (paths.length === 0) exitWithMessage(`No test file matches patterns=${patterns}`);

const options = ['--test', '--test-reporter=spec', '--test-force-exit', '--test-timeout=900000'];
process.exit(spawnSync(process.execPath, [...options, ...paths.sort()], { stdio: 'inherit' }).status ?? 1);
