const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.resolver.assetExts.push('tflite', 'wasm');
  return config;
}

module.exports = { createMetroConfig };
