const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** The directories of src/ that each one may import, besides itself. */
const ALLOWED_IMPORTS = {
  config: [],
  styles: [],
  i18n: [],
  utils: ['config'],
  services: ['config', 'utils'],
  stores: ['config', 'utils'],
  context: ['utils'],
  components: ['context', 'styles', 'utils'],
  device: ['components', 'config', 'context', 'styles', 'utils'],
  hooks: ['config', 'context', 'services', 'stores', 'styles', 'utils'],
  screens: ['components', 'config', 'context', 'hooks', 'styles', 'utils'],
  navigation: ['components', 'context', 'hooks', 'screens', 'styles'],
};

const PHONE_ONLY_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-community/netinfo',
  'expo-brightness',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-keep-awake',
  'expo-linking',
  'expo-location',
  'expo-notifications',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'react-native-maps',
  'react-native-webview',
];

const noWebPlatform = {
  selector: "Literal[value='web'], Property[key.name='web']",
  message: 'src/ is written for the phone. Hand a stand-in in from dev/preview.',
};
const noColorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours belong in src/styles.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'test-results/',
    'src/services/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'App.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-syntax': ['error', noWebPlatform, noColorLiteral],
      'no-restricted-imports': [
        'error',
        ...PHONE_ONLY_MODULES.map((name) => ({ name, message: 'Only src/device imports it.' })),
      ],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: ['index.js', 'App.js', 'src'], from: ['dev', 'e2e', 'test'] },
            ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
              target: `src/${directory}`,
              from: 'src',
              except: [directory, ...allowed],
            })),
          ],
        },
      ],
    },
  },
  { files: ['src/device/**'], rules: { 'no-restricted-imports': 'off' } },
  { files: ['src/styles/**'], rules: { 'no-restricted-syntax': ['error', noWebPlatform] } },
  {
    files: ['**/*.{web,native,ios,android}.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'The bundler swaps no modules.' },
      ],
    },
  },
  { files: ['**/*.test.js', 'test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.config.js', '.ci/**', 'dev/fakeBackend/**', 'e2e/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
]);
