const { join } = require('node:path');
const { projects, ...options } = require('../../mobile/jest.config.cjs');

module.exports = {
  ...options,
  projects: projects.map((project) => ({
    ...project,
    roots: [__dirname],
    setupFilesAfterEnv: [join(__dirname, 'mockNativeModules.js')],
  })),
};
