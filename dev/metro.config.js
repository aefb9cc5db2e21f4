const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const repositoryRoot = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryRoot];
config.resolver.blockList = [
  /[/\\]server[/\\]\.(venv|data|\w+_cache)[/\\]/,
  /[/\\]test-results[/\\]/,
];

module.exports = config;
