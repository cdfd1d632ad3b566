module.exports = require('./createMetroConfig.cjs')(__dirname);
