module.exports = { extends: '@porchlight/mobile/babel.config.cjs' };
