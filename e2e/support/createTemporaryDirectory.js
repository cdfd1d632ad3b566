import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Creates a directory outside the checkout, which is removed after the node:test test of testContext. */
export function createTemporaryDirectory(testContext) {
  const directory = mkdtempSync(join(tmpdir(), 'porchlight-'));
  testContext.after(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
