const { withXcodeProject } = require('expo/config-plugins');

/**
 * Makes iOS release builds write a source map, as Android's do by default. Hermes then leaves its
 * debug information out of the bytecode that ships.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (modConfig) => {
    modConfig.modResults.addBuildProperty(
      'SOURCEMAP_FILE',
      '"$(PROJECT_DIR)/main.jsbundle.map"',
      'Release',
    );
    return modConfig;
  });
