import { copyFile, readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'esbuild';

// Firebase uploads only the functions' source directory, so common/ and its libraries are bundled into it.
const EXTERNAL_PACKAGES = ['firebase-admin', 'firebase-functions', 'nodemailer'];
const RUNTIME_NODE_VERSION = '22';
const outputDirectory = join(import.meta.dirname, 'dist');

await build({
  // Firebase deploys each top-level export. CommonJS can export the object that createFunctions returns as it is.
  stdin: { contents: "module.exports = require('./src/index.js').default;", resolveDir: import.meta.dirname },
  outfile: join(outputDirectory, 'index.js'),
  bundle: true,
  platform: 'node',
  format: 'cjs',
  external: EXTERNAL_PACKAGES,
  sourcemap: true,
  sourcesContent: false,
});

// The Firebase CLI reads the functions' settings from .env files in the source directory.
for (const name of (await readdir(import.meta.dirname)).filter((fileName) => fileName.startsWith('.env'))) {
  await copyFile(join(import.meta.dirname, name), join(outputDirectory, name));
}

const { dependencies } = JSON.parse(await readFile(join(import.meta.dirname, 'package.json'), 'utf8'));
const manifest = {
  name: 'porchlight-functions',
  private: true,
  type: 'commonjs',
  main: 'index.js',
  engines: { node: RUNTIME_NODE_VERSION },
  dependencies: Object.fromEntries(EXTERNAL_PACKAGES.map((name) => [name, dependencies[name]])),
};
await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
