const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Hermes reads UTF-8. Escaped as \uXXXX, Arabic and Greek text would take three times the bytes.
config.transformer.minifierConfig.output.ascii_only = false;
// The server's environment holds thousands of files that the app never imports.
config.resolver.blockList.push(/[\\/]\.venv[\\/]/);

module.exports = config;
