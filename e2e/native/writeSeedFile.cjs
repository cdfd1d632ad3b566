const { execFileSync } = require('node:child_process');
const { rmSync, writeFileSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

/** Seeds the emulators once for all test files, which read the output of printSeed.js from PORCHLIGHT_SEED_PATH. */
module.exports = function writeSeedFile() {
  const seedPath = join(tmpdir(), `porchlight-seed-${process.pid}.json`);
  writeFileSync(seedPath, execFileSync(process.execPath, [join(__dirname, 'printSeed.js')], { maxBuffer: Infinity }));
  process.env.PORCHLIGHT_SEED_PATH = seedPath;
  process.on('exit', () => rmSync(seedPath));
};
