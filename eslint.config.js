const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const APP_FILES = [
  '{App.jsx,index.js,theme.js}',
  '{api,assets,components,helpers,hooks,navigation,screens,services,store}/**',
];
const NODE_FILES = ['*.config.js', '{benchmark,e2e,plugins,scripts,test}/**', 'dev/*.config.js'];

const NATIVE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  '@react-native-picker/picker',
  '@sentry/*',
  'expo-constants',
  'expo-crypto',
  'expo-haptics',
  'expo-localization',
  'expo-location',
  'expo-splash-screen',
  'react-native-maps',
];

// Dependencies point one way: a directory may not import the ones listed beside it.
const FORBIDDEN_DIRECTORIES = {
  navigation: ['services', 'api'],
  screens: ['services', 'api', 'navigation'],
  components: ['services', 'api', 'navigation', 'screens'],
  hooks: ['services', 'api', 'navigation', 'screens', 'components'],
  store: ['services', 'navigation', 'screens', 'components', 'hooks'],
  api: ['services', 'navigation', 'screens', 'components', 'hooks', 'store'],
  helpers: ['services', 'navigation', 'screens', 'components', 'hooks', 'store', 'api'],
};

// Hermes lacks these, but Node and the browser preview have them, so no test would fail.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_INTL_NAMES = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'RegExp', property: 'escape' },
  ...MISSING_INTL_NAMES.map((property) => ({ object: 'Intl', property })),
];
const MISSING_GLOBALS = ['crypto', 'document', 'FinalizationRegistry', 'Iterator', 'localStorage'];

function restrictImports({ directories = [], packages = NATIVE_PACKAGES }) {
  const directoryPattern = {
    regex: `^(\\.\\.?/)+(${['dev', 'test', 'e2e', ...directories].join('|')})(/|$)`,
    message: 'This import crosses a layer boundary (FORBIDDEN_DIRECTORIES in eslint.config.js).',
  };
  const packagePatterns = packages.map((name) => ({
    group: [name],
    message: 'Only services/ imports this package. Use the services object.',
  }));
  return {
    'no-restricted-imports': ['error', { patterns: [directoryPattern, ...packagePatterns] }],
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '{android,coverage,ios,playwright-report,server,test-results}/',
    'api/schema.d.ts',
  ]),
  expoConfig,
  { files: ['**/*.jsx'] },
  {
    files: NODE_FILES,
    languageOptions: { globals: globals.node },
    // These two protect Metro's inlining of variables, which does not apply in Node.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: globals.jest },
    // fast-check's documented usage is `fc.property`, on its default export.
    rules: { 'import/no-named-as-default-member': 'off' },
  },
  {
    files: APP_FILES,
    rules: {
      ...restrictImports({}),
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[property.name!="next"] > CallExpression.object[arguments.length=0]' +
            '[callee.property.name=/^(entries|keys|values)$/]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
        },
        {
          selector: 'Identifier[name="__DEV__"], BinaryExpression > Literal[value="web"]',
          message: 'App code has no development or web branch. Pass a stand-in from dev/.',
        },
      ],
    },
  },
  { files: ['services/**'], rules: restrictImports({ packages: [] }) },
  ...Object.entries(FORBIDDEN_DIRECTORIES).map(([directory, directories]) => ({
    files: [`${directory}/**`],
    rules: restrictImports({ directories }),
  })),
]);
