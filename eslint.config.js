const { readdirSync } = require('node:fs');
const path = require('node:path');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const featureNames = readdirSync(path.join(__dirname, 'src/features'));
const forbidImports = (target, from, except) => ({ target, from, except });

const importZones = [
  forbidImports('./src', ['./dev', './test', './e2e']),
  forbidImports(['./src/!(services)/**', './src/*.js'], './src/services'),
  forbidImports('./src/ui', ['./src/core', './src/components', './src/features', './src/navigation']),
  forbidImports('./src/core', ['./src/ui', './src/components', './src/features', './src/navigation']),
  forbidImports('./src/components', ['./src/features', './src/navigation']),
  forbidImports('./src/features', './src/navigation'),
  ...featureNames.map((name) => forbidImports(`./src/features/${name}`, './src/features', [`./${name}`])),
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.cache/',
    'android/',
    'ios/',
    'dev/public/',
    'src/core/api/generated/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // These three parse every imported package, and the bundler reports the same errors.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-imports': [
        'error',
        { name: '@hugeicons/core-free-icons', message: 'Import each icon by path: the root adds 5 MB.' },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand the behaviour in from dev/.' }],
      'no-restricted-properties': ['error', { object: 'Alert', message: 'Use a Sheet.' }],
    },
  },
  { files: ['test/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['*.js', '**/*.{mjs,cjs}', '{bench,dev,e2e,plugins}/**'],
    languageOptions: { globals: globals.node },
  },
]);
