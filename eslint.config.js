const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

/** Directories of src/, from the top layer down. A layer imports only from those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'operations',
  'sessions',
  'repositories',
  'services',
  'domain',
  'manufacturer',
  'themes',
  'i18n',
];
const LAYERS_FOR_COMPONENTS = ['components', 'domain', 'themes', 'i18n'];
const LAYERS_WITHOUT_REACT = LAYERS.slice(LAYERS.indexOf('operations'), LAYERS.indexOf('themes'));

const DEV_IMPORTS = {
  regex: '^@(dev|tests)/|/dev/',
  message: 'Production code must not import dev/ or tests/.',
};
const PARENT_IMPORTS = {
  regex: '^\\.\\./|^@src/',
  message: 'Import another directory by its @ path, so that the layer rules apply.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(@services/native|expo-(?!font|status-bar)|react-native-(ble-plx|webview)|@react-native-(async-storage|community|ml-kit))',
  message: 'Only src/services/native/ imports native libraries; use the services object.',
};
const REACT_IMPORTS = {
  regex: '^(react|expo|@react-navigation)',
  message: 'This layer must run without React and React Native.',
};

function createImportRule(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, PARENT_IMPORTS, ...patterns] }],
    },
  };
}

function createLayerRule(layer, layerIndex) {
  const allowedLayers = layer === 'components' ? LAYERS_FOR_COMPONENTS : LAYERS.slice(layerIndex);
  const forbiddenLayers = LAYERS.filter((name) => !allowedLayers.includes(name));
  const patterns = [NATIVE_IMPORTS];
  if (forbiddenLayers.length > 0) {
    patterns.push({
      regex: `^@(${forbiddenLayers.join('|')})/`,
      message: `src/${layer} may import only: ${allowedLayers.join(', ')}.`,
    });
  }
  if (LAYERS_WITHOUT_REACT.includes(layer)) patterns.push(REACT_IMPORTS);
  return createImportRule([`src/${layer}/**/*.{js,jsx}`], patterns);
}

const HERMES_MESSAGE = 'Not available in Hermes.';
const USER_TEXT_PROPS = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'description',
  'message',
  'placeholder',
  'subtitle',
  'title',
  '^label$',
  '.*Label$',
];

module.exports = [
  { ignores: ['**/dist/', '**/.expo/', 'build/', 'android/', 'ios/'] },
  ...expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      curly: ['error', 'multi-line'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*.js', '{benchmarks,plugins,scripts,tests}/**', 'dev/*.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['tests/**', 'benchmarks/*.profile.jsx'], languageOptions: { globals: globals.jest } },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        { mode: 'jsx-only', 'jsx-attributes': { include: USER_TEXT_PROPS } },
      ],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'Buffer', message: HERMES_MESSAGE },
        { name: 'crypto', message: HERMES_MESSAGE },
        { name: 'fetch', message: 'Use services.fetch.' },
        { name: '__DEV__', message: 'Development code belongs in dev/.' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { property: 'formatToParts', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
      ],
    },
  },
  createImportRule(['index.js'], []),
  createImportRule(['src/*.{js,jsx}'], [NATIVE_IMPORTS]),
  ...LAYERS.map(createLayerRule),
  createImportRule(
    ['src/services/native/*.{js,jsx}'],
    [
      {
        regex: `^@(${LAYERS.slice(0, LAYERS.indexOf('services')).join('|')})/`,
        message: 'A native adapter must not import an upper layer.',
      },
    ],
  ),
];
