const { withXcodeProject } = require('expo/config-plugins');

// With a source map, Hermes leaves its debug tables (over 1 MB) out of the bytecode. Android
// release builds do this by default; React Native's iOS script does it when this variable is set.
const SOURCE_MAP_PATH = '"$(DERIVED_FILE_DIR)/main.jsbundle.map"';

module.exports = function withIosSourceMap(config) {
  return withXcodeProject(config, (projectConfig) => {
    projectConfig.modResults.addBuildProperty('SOURCEMAP_FILE', SOURCE_MAP_PATH, 'Release');
    return projectConfig;
  });
};
