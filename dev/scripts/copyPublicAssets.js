import { existsSync } from 'node:fs';
import { cp } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { DEV_DIRECTORY } from './environment.js';

const OUTPUT_DIRECTORY = join(DEV_DIRECTORY, 'public/tesseract');
const ASSET_SPECIFIERS = [
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

/** Copies the missing files that tesseract.js would otherwise fetch from a CDN. */
export async function copyPublicAssets() {
  const require = createRequire(import.meta.url);
  for (const specifier of ASSET_SPECIFIERS) {
    const outputPath = join(OUTPUT_DIRECTORY, basename(specifier));
    if (!existsSync(outputPath)) await cp(require.resolve(specifier), outputPath);
  }
}
