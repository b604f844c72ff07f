const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts.push('wasm');

// pdf-lib depends on tslib 1, whose `exports` entry for imports throws when Metro evaluates it.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const overrides = moduleName === 'tslib' ? { unstable_enablePackageExports: false } : {};
  return context.resolveRequest({ ...context, ...overrides }, moduleName, platform);
};

module.exports = config;
