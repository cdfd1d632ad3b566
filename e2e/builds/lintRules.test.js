import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ESLint } from 'eslint';
import { ROOT_DIRECTORY } from '../../dev/scripts/environment.js';

const eslint = new ESLint({ cwd: ROOT_DIRECTORY });

const VIOLATIONS = [
  ['import-x/no-restricted-paths', 'mobile/src/store/example.js', "import '../../../dev/project.js';"],
  ['import-x/no-restricted-paths', 'mobile/src/sync/example.js', "import '../store/views.js';"],
  ['import-x/no-restricted-paths', 'mobile/src/screens/example.js', "import '../api/callFunction.js';"],
  ['import-x/no-restricted-paths', 'mobile/src/screens/example.js', "import '../services/files.js';"],
  ['import-x/no-restricted-paths', 'common/src/example.js', "import '../../backend/src/index.js';"],
  ['no-restricted-imports', 'mobile/src/screens/example.js', "import 'react-native-maps';"],
  ['no-restricted-imports', 'mobile/src/store/example.js', "import 'firebase/firestore';"],
  ['no-restricted-syntax', 'mobile/src/screens/example.js', "export const color = '#FFF';"],
  ['react/jsx-no-literals', 'mobile/src/screens/example.js', 'export const text = <>Hello</>;'],
  ['no-restricted-properties', 'common/src/example.js', 'export const values = [].toSorted();'],
  ['no-restricted-globals', 'common/src/example.js', 'export const id = crypto.randomUUID();'],
];

for (const [expectedRuleId, filePath, code] of VIOLATIONS) {
  test(`reports ${expectedRuleId} for \`${code}\` in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.deepEqual(
      messages.map(({ ruleId }) => ruleId),
      [expectedRuleId],
    );
  });
}
