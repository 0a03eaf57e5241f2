const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer may import only the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'domain',
  'locales',
  'utils',
  'constants',
  'types',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];

const LAYER_FILES = LAYERS.map((layer) => `${layer}/**`);
const PRODUCTION_FILES = [...LAYER_FILES, 'services/**', 'index.ts'];

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'services', ...TOOLING_DIRECTORIES],
  })),
  {
    target: 'services',
    from: [...LAYERS.slice(0, LAYERS.indexOf('domain')), ...TOOLING_DIRECTORIES],
  },
  { target: 'index.ts', from: TOOLING_DIRECTORIES },
];

const WHOLE_PACKAGE_IMPORTS = ['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Metro does not tree-shake: import a subpath.',
}));

const DEVICE_MODULE_IMPORTS = {
  group: [
    'expo-*',
    '!expo-status-bar',
    '@notifee/*',
    '@maplibre/maplibre-react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-ml-kit/*',
    'react-native-view-shot',
    'rn-qr-generator',
  ],
  allowTypeImports: true,
  message: 'Only an adapter in services/ may import a device module.',
};

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((api) => ({ ...api, message: 'Hermes does not implement this API.' }));

module.exports = defineConfig([
  { ignores: ['output', 'android', 'ios', '**/.expo'] },
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
        },
      ],
      // These rules parse every imported package to repeat what tsc checks.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: PRODUCTION_FILES,
    ignores: ['**/*.json'],
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { globals: ['fetch', 'XMLHttpRequest', 'WebSocket'], checkGlobalObject: true },
      ],
      'no-restricted-imports': ['error', { paths: [...WHOLE_PACKAGE_IMPORTS, 'expo/fetch'] }],
      'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.flags=/v/]',
          message: 'Hermes does not implement the regex v flag.',
        },
        {
          selector: "Literal[value='web'], Identifier[name='__DEV__']",
          message: 'Only dev/ may branch on the browser or on development mode.',
        },
      ],
    },
  },
  {
    files: LAYER_FILES,
    ignores: ['**/*.json'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: [...WHOLE_PACKAGE_IMPORTS, 'expo/fetch'], patterns: [DEVICE_MODULE_IMPORTS] },
      ],
    },
  },
  { files: ['services/map/overpassMachineSource.ts'], rules: { 'no-restricted-globals': 'off' } },
  { files: ['**/*.d.ts'], rules: { 'import/no-default-export': 'off' } },
]);
