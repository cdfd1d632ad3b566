import assert from 'node:assert/strict';
import { test } from 'node:test';
import { splitLinks } from './splitLinks.js';

const CASES = [
  ['See https://example.org/a?b=1, then go.', ['https://example.org/a?b=1']],
  ['(www.example.org) and HTTP://EXAMPLE.COM/x', ['https://www.example.org', 'HTTP://EXAMPLE.COM/x']],
  ['javascript:alert(1) file:///etc/hosts ftp://example.org porchlight://spaces a@example.org', []],
  ['<a href="x">plain</a>\nsecond line', []],
];

for (const [text, expectedUrls] of CASES) {
  test(`links only web addresses and keeps every character of ${JSON.stringify(text)}`, () => {
    const segments = splitLinks(text);
    assert.deepEqual(
      segments.flatMap(({ url }) => url ?? []),
      expectedUrls,
    );
    assert.equal(segments.map((segment) => segment.text).join(''), text);
  });
}
