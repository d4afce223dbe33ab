import expo from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const TESTS = ['**/*.test.js'];

// Each layer of the app may import only those after it.
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/store', 'src/services', 'src/db'];
const layerZones = LAYERS.map((layer, index) => ({
  target: `./mobile/${layer}`,
  from: [...LAYERS.slice(0, index), 'src/device'].map((folder) => `./mobile/${folder}`),
}));
const workspaceZones = [
  { target: './mobile', from: ['./backend', './dev', './e2e', './bench'] },
  { target: './backend', from: ['./mobile', './dev', './e2e', './bench'] },
  { target: './shared', from: ['./mobile', './backend', './dev', './e2e', './bench'] },
];

const DEVICE_LIBRARIES = [
  '@react-native-community/netinfo',
  'expo-background-task',
  'expo-crypto',
  'expo-file-system',
  'expo-keep-awake',
  'expo-local-authentication',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sqlite',
  'expo-task-manager',
  'react-native-blob-util',
  'react-native-pdf',
  'react-native-webview',
];

// Node and browsers have these, so no test would notice that the tablet's engine does not.
const NOT_ON_TABLETS = 'A tablet does not have this.';
const MISSING_GLOBALS = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'WebAssembly',
  'window',
];
const MISSING_PROPERTIES = [
  { property: 'throwIfAborted' },
  { property: 'toReversed' },
  { property: 'toSorted' },
  { property: 'toSpliced' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
];

// These work in the browser preview and under Jest, and fail only on a tablet.
const TRAPS = [
  {
    selector:
      'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch|WebView)$/] > JSXAttribute[name.name="aria-label"]',
    message: 'On a tablet this component ignores aria-label. Use accessibilityLabel.',
  },
  {
    selector: 'Property[key.name="flexBasis"]:not([value.value>0])',
    message: 'A mounted view keeps its first flexBasis when the tablet is turned. Use width.',
  },
];

export default [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'dev/.data/',
      'dev/preview/public/vendor/',
      '**/{android,ios}/',
    ],
  },
  ...expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { node: { preserveSymlinks: false } } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    ignores: ['mobile/{app,src}/**', 'shared/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: [...TESTS, 'dev/testing/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['{mobile,backend,shared}/**/*.js'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...workspaceZones, ...layerZones] }],
    },
  },
  {
    files: ['mobile/{app,src}/**/*.js', 'shared/**/*.js'],
    ignores: TESTS,
    plugins: { i18next, 'react-native': reactNative },
    rules: {
      'i18next/no-literal-string': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      // SQLite gives 0 for false, and a 0 outside <Text> crashes a tablet.
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary'] }],
      'no-restricted-syntax': ['error', ...TRAPS],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: NOT_ON_TABLETS })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((missing) => ({ ...missing, message: NOT_ON_TABLETS })),
      ],
    },
  },
  {
    files: ['mobile/{app,src}/**/*.js'],
    ignores: [...TESTS, 'mobile/src/device/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_LIBRARIES, message: 'Use the adapter that is handed in.' }],
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'Modal'],
              message: 'A native dialog stays on top of the lock. Use Sheet.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['mobile/src/{services,db,config}/**/*.js'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo)',
              message: 'Services also run in the background task, without React or Expo.',
            },
          ],
        },
      ],
    },
  },
];
