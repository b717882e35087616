const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro would otherwise watch the thousands of files of the server's packages.
  resolver: {blockList: [/\/server\/(\.\w+|instance)\//, /\/test-results\//]},
});
