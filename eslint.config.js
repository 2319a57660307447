const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const FOUNDATION = ['src/model', 'src/content', 'src/services'];
const LOGIC = ['src/walk', 'src/storage', 'src/settings', 'src/audio', 'src/toasts'];
const PRESENTATION = ['src/components', 'src/theme'];

const IMPORT_ZONES = [
  { target: ['src', 'app', 'index.tsx'], from: ['dev', 'test'] },
  {
    target: [...FOUNDATION, ...LOGIC, ...PRESENTATION, 'src/application', 'src/screens', 'app'],
    from: ['src/device', 'modules'],
  },
  {
    target: [...FOUNDATION, ...LOGIC, ...PRESENTATION, 'src/application', 'src/device'],
    from: 'src/screens',
  },
  { target: [...FOUNDATION, ...LOGIC, 'src/device'], from: ['src/application', 'src/components'] },
  { target: [...FOUNDATION, 'src/device'], from: LOGIC },
  { target: 'src', from: 'app' },
];

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'build', '**/dist', '**/.expo']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{src,app,dev,scripts,modules,plugins}/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{src,app}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "Identifier[name='__DEV__'], Literal[value='web']",
          message: 'Pass a stand-in from the dev entry point instead of branching on the build.',
        },
      ],
    },
  },
  {
    files: [...FOUNDATION, ...LOGIC].map((directory) => `${directory}/**`),
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|@react-native|expo|@expo)',
              message: 'This directory runs in Node. Use an interface from src/services.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'JavaScript timers stop on a locked Android phone. Use Clock.',
        })),
      ],
    },
  },
]);
