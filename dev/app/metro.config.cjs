const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

const root = path.resolve(__dirname, '../..');
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];
config.resolver.assetExts.push('wasm');
// Otherwise every pack, photo or model written to .data triggers Fast Refresh.
config.resolver.blockList = [
  config.resolver.blockList,
  /[\\/]\.data[\\/]/,
].flat();

// The browser requests expo-sqlite's worker as /node_modules/..., which the dev
// server would look up under this directory instead of the repository root.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const modulePath = moduleName.startsWith('./node_modules/')
    ? path.join(root, moduleName)
    : moduleName;
  return context.resolveRequest(context, modulePath, platform);
};

module.exports = config;
