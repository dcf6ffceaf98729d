const {getDefaultConfig} = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite's browser build loads its engine as an asset.
config.resolver.assetExts.push('wasm');
// Metro inlines EXPO_PUBLIC_API_URL but omits it from the cache key, so a build
// would otherwise keep the URL of an earlier build.
config.cacheVersion = process.env.EXPO_PUBLIC_API_URL ?? '';

module.exports = config;
