const reactNative = require('@react-native/eslint-config/flat');
const globals = require('globals');

const APP_PARTS = [
  'Entry',
  'Browse',
  'Room',
  'Selling',
  'Wins',
  'Me',
  'Operator',
];
const APP_FOLDERS = [
  'components',
  'assets',
  'hooks',
  'context',
  'store',
  'service',
  'locales',
  'utils',
  'constants',
  'config',
];
const SERVER_FEATURES = [
  'accounts',
  'shows',
  'auction',
  'room',
  'sales',
  'alerts',
  'moderation',
  'photos',
  'search',
  'pages',
];
const NATIVE_MODULES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-community/netinfo',
  '@sayem314/*',
  'react-native-device-info',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
];

const folders = (names, message) => ({
  regex: `^(\\.\\.?/)+(components/)?(${names.join('|')})/`,
  caseSensitive: true,
  message,
});
const forbid = (files, ...patterns) => ({
  files,
  rules: {'no-restricted-imports': ['error', {patterns}]},
});
const except = (names, own) => names.filter(name => name !== own);

const noDev = folders(
  ['dev', 'bench', '__tests__'],
  'Nothing shipped imports development code.',
);
const app = [
  noDev,
  folders(['server'], 'The app and the server share only rules/.'),
];
const screen = [
  ...app,
  {
    group: [
      'axios',
      'socket.io-client',
      ...NATIVE_MODULES,
      '**/service/native/*',
    ],
    message: 'Screens reach the outside through the store and the services.',
  },
];
const server = [
  noDev,
  {
    regex: `^(\\.\\./)+(${APP_FOLDERS.join('|')})/`,
    message: 'The app and the server share only rules/.',
  },
];
const otherParts = own =>
  folders(
    except(APP_PARTS, own),
    'Move what two parts need to Kit/, hooks/ or store/.',
  );
const otherFeatures = own =>
  folders(
    except(SERVER_FEATURES, own),
    'build.js hands a feature what it needs.',
  );

module.exports = [
  {ignores: ['android/', 'ios/', '.data/', 'coverage/']},
  ...reactNative,
  {
    languageOptions: {globals: globals.es2025},
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['{server,dev,bench,__tests__}/**', '*.config.js'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['{dev,bench,__tests__}/**'],
    languageOptions: {globals: globals.browser},
  },
  forbid(['index.js', 'App.js', `{${APP_FOLDERS}}/**`], ...app),
  forbid(['components/Navigation/**'], ...screen),
  forbid(
    ['components/{Kit,Lots,Profile,Report}/**', 'hooks/**'],
    ...screen,
    otherParts(),
  ),
  ...APP_PARTS.map(part =>
    forbid([`components/${part}/**`], ...screen, otherParts(part)),
  ),
  forbid(['server/*.js'], ...server),
  forbid(['server/{core,db}/**'], ...server, otherFeatures()),
  ...SERVER_FEATURES.map(feature =>
    forbid([`server/${feature}/**`], ...server, otherFeatures(feature)),
  ),
  forbid(['rules/**'], {
    regex: '^(?!\\./|zod$|libphonenumber-js/)',
    message: 'rules/ is pure: it imports nothing of ours, and no I/O.',
  }),
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        'fetch',
        'process',
        'performance',
        'setTimeout',
        'setInterval',
      ],
      'no-restricted-properties': [
        'error',
        {object: 'Date', property: 'now'},
        {object: 'Math', property: 'random'},
      ],
      'no-restricted-syntax': [
        'error',
        "NewExpression[callee.name='Date'][arguments.length=0]",
      ],
    },
  },
];
