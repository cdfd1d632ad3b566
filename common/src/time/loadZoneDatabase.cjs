// CommonJS can load a module synchronously at its first use, which keeps the database out of each function's start-up.
exports.loadZoneDatabase = () => require('moment-timezone').tz;
