import assert from 'node:assert/strict';
import { test } from 'node:test';
import Color from 'color';
import { PALETTES } from './palettes.js';

const TEXT_TONES = ['text', 'secondary', 'muted', 'accent', 'blue', 'error', 'success', 'warning', 'information'];

function findLowContrastPairs(foregrounds, backgrounds, minimumRatio) {
  return foregrounds.flatMap((foreground) =>
    backgrounds
      .filter((background) => Color(foreground).contrast(Color(background)) < minimumRatio)
      .map((background) => `${foreground} on ${background}`),
  );
}

test('defines the same keys in both palettes', () => {
  assert.deepEqual(Object.keys(PALETTES.light), Object.keys(PALETTES.dark));
});

for (const palette of Object.values(PALETTES)) {
  test(`gives text a contrast of 4.5 and outlines and member colors 3 in the ${palette.mode} palette`, () => {
    const { card, raised, recessed, page, pageGradient, onFill, outline, members } = palette;
    const fills = [
      palette.accentFill,
      palette.dangerFill,
      palette.badgeFill,
      ...palette.actionGradient,
      ...palette.ownMessageGradient,
    ];
    assert.deepEqual(
      findLowContrastPairs(
        TEXT_TONES.map((tone) => palette[tone]),
        [card, raised, recessed, ...pageGradient],
        4.5,
      ),
      [],
    );
    assert.deepEqual(findLowContrastPairs([onFill], fills, 4.5), []);
    assert.deepEqual(findLowContrastPairs([outline, ...Object.values(members)], [card, page], 3), []);
  });
}
