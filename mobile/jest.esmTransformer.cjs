const { transformSync } = require('esbuild');

/** Converts a plain ES module to CommonJS. For bundles the size of Firestore's, it is far faster than Babel. */
module.exports = {
  process: (sourceText) => ({ code: transformSync(sourceText, { format: 'cjs' }).code }),
};
