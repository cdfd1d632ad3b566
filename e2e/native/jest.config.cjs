const { join } = require('node:path');

module.exports = { ...require('../../mobile/jest.config.cjs'), globalSetup: join(__dirname, 'writeSeedFile.cjs') };
