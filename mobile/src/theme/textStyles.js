import { StyleSheet } from 'react-native';
import { TEXT_VARIANTS } from './scales.js';

const LINE_HEIGHT_RATIO = 1.35;

/** Returns a function from a key to the style sheet of `getEntries(key)`, which it creates once for each key. */
function memoizeStyleSheet(getEntries) {
  const styleSheets = new Map();
  return (key) => {
    if (!styleSheets.has(key)) styleSheets.set(key, StyleSheet.create(Object.fromEntries(getEntries(key))));
    return styleSheets.get(key);
  };
}

/** Returns the style of each text variant at textScale. */
export const getTextStyles = memoizeStyleSheet((textScale) =>
  Object.entries(TEXT_VARIANTS).map(([variant, style]) => {
    const fontSize = style.fontSize * textScale;
    return [variant, { ...style, fontSize, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) }];
  }),
);

/** Returns `{ color }` for each single color of a palette. */
export const getToneStyles = memoizeStyleSheet((palette) =>
  Object.entries(palette)
    .filter(([, value]) => typeof value === 'string' && value.startsWith('#'))
    .map(([tone, color]) => [tone, { color }]),
);
