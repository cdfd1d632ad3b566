// Builds the minified browser app that the browser tests and the benchmarks load.
import { copyPublicAssets } from './copyPublicAssets.js';
import { DEV_DIRECTORY, WEB_BUILD_DIRECTORY } from './environment.js';
import { runExpo } from './spawnExpo.js';

await copyPublicAssets();
await runExpo(['export', '--platform', 'web', '--output-dir', WEB_BUILD_DIRECTORY], { cwd: DEV_DIRECTORY });
