const {existsSync} = require('node:fs');
const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');

// react-native-dotenv prefers the environment to its files, so the address
// that is checked here is the one that it writes into the bundle.
const envFile = path.join(__dirname, '.env');
if (existsSync(envFile)) {
  process.loadEnvFile(envFile);
}
const {SERVER_URL = '', DEV_SERVER_URL = ''} = process.env;

const HTTPS_ORIGIN = /^https:\/\/[\w.-]+(:\d+)?$/;
const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // Without this, Metro's cache would keep serving the previous address.
  cacheVersion: `${SERVER_URL} ${DEV_SERVER_URL}`,
  transformer: {
    getTransformOptions: (entries, options, ...rest) => {
      if (!options.dev && !HTTPS_ORIGIN.test(SERVER_URL)) {
        throw new Error(
          `A release build needs SERVER_URL to be an https address with no path, such as https://auctions.example.com, and it is "${SERVER_URL}". Set it in .env or in the environment`,
        );
      }
      return defaults.transformer.getTransformOptions(
        entries,
        options,
        ...rest,
      );
    },
  },
});
