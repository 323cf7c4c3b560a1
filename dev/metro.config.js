const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const projectDirectory = path.dirname(module.filename);

module.exports = {
  ...getDefaultConfig(projectDirectory),
  watchFolders: [path.dirname(projectDirectory)],
};
