module.exports = require('@porchlight/mobile/createMetroConfig.cjs')(__dirname);
