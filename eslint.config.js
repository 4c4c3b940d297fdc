const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const PRODUCTION_PATHS = ['./index.ts', './app', './components', './hooks', './lib'];

const IMPORT_ZONES = [
  { target: PRODUCTION_PATHS, from: ['./dev', './test'] },
  { target: './components', from: './app' },
  { target: './components/ui', from: './components/features' },
  { target: './hooks', from: ['./app', './components'] },
  { target: './lib', from: ['./app', './components', './hooks'] },
];

const RESTRICTED_IMPORTS = [
  {
    name: 'date-fns',
    message: 'Import one function, such as date-fns/format: Metro bundles the whole index.',
  },
  { name: '@expo/vector-icons', message: 'Use components/ui/Icon.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet or showToast.' },
];

const IMPORT_ORDER = {
  groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
  alphabetize: { order: 'asc', caseInsensitive: true },
  'newlines-between': 'always',
};

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'server/',
      'ios/',
      'android/',
      '.data/',
      'test-results/',
      'lib/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.{ts,tsx,mts}'],
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/order': ['error', IMPORT_ORDER],
    },
  },
  {
    // These rules parse every imported package, and tsc reports the same errors.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{app,components,hooks,lib}/**'],
    rules: { 'no-restricted-imports': ['error', { paths: RESTRICTED_IMPORTS }] },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
