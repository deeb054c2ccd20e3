import js from '@eslint/js';
import prettier from 'eslint-config-prettier';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import typescript from 'typescript-eslint';

const APP = 'apps/mobile/src';
const TESTS = ['**/__tests__/**', 'tests/**'];

/** The app's folders from the top down. Each may import those of its own row and the rows below. */
const LAYERS = [
  ['navigation'],
  ['features'],
  ['hooks', 'components'],
  ['stores'],
  ['capture'],
  ['uploads'],
  ['services'],
  ['ports'],
  ['theme', 'i18n', 'utils'],
];

const DEVICE_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-background-timer',
  'react-native-blob-util',
  'react-native-device-info',
  'react-native-google-cast',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
  '**/specs/*',
];

const folders = (names, message) => ({ regex: `^(\\.\\.?/)+(${names.join('|')})(/|$)`, message });

const noDev = { regex: '^((\\.\\./)+dev|@showfinch/dev)(/|$)', message: 'dev/ does not ship.' };
const noIconBarrel = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 1.6 MB.',
};
const portsOnly = [
  noDev,
  noIconBarrel,
  folders(['adapters'], 'Only an entry point imports adapters.'),
  { group: DEVICE_LIBRARIES, message: 'Only adapters import a device library.' },
];

function restrict(files, patterns) {
  return { files, ignores: TESTS, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

function layerPatterns(layer) {
  const above = LAYERS.slice(
    0,
    LAYERS.findIndex((row) => row.includes(layer)),
  ).flat();
  return [...portsOnly, folders(['App', ...above], 'Imports run from the screens down.')];
}

const features = readdirSync(new URL(`${APP}/features`, import.meta.url));

export default defineConfig(
  globalIgnores(['**/dist/', '.local/', 'apps/mobile/ios/', 'apps/mobile/android/']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['services/functions/public/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  restrict(['{apps,packages,services}/**'], [noDev]),
  restrict([`${APP}/*.tsx`], portsOnly),
  LAYERS.flat().map((layer) => restrict([`${APP}/${layer}/**`], layerPatterns(layer))),
  features.map((feature) =>
    restrict(
      [`${APP}/features/${feature}/*`],
      [
        ...layerPatterns('features'),
        { regex: '^\\.\\./[^.]|/features/', message: 'Features do not import each other.' },
      ],
    ),
  ),
  prettier,
);
