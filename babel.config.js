module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod is written with `export * as`, which the preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      {allowlist: ['SERVER_URL', 'DEV_SERVER_URL'], quiet: true},
    ],
  ],
};
