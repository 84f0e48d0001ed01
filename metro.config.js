const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const defaultConfig = getDefaultConfig(__dirname);
const apiUrl = process.env.SIDETOWEL_API_URL ?? '';

function assertHttpsApiUrl() {
  if (/^https:\/\/[^\s?#]+$/.test(apiUrl) && URL.canParse(apiUrl)) return;
  throw new Error(
    `A release build needs SIDETOWEL_API_URL set to the server's https URL, received "${apiUrl}"`,
  );
}

const config = mergeConfig(defaultConfig, {
  // The address is inlined into config.ts, and Metro's cache key does not cover the environment.
  cacheVersion: apiUrl,
  transformer: {
    // Gradle, Xcode and `npm run bundle` all pass through here, with `dev` false for a release.
    async getTransformOptions(entryFiles, options, getDependenciesOf) {
      if (!options.dev) assertHttpsApiUrl();
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependenciesOf);
    },
  },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  configPath: './tailwind.config.ts',
  // NativeWind's default is 14, which would make every spacing class smaller than designed.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
