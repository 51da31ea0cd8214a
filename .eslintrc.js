/** Each folder of app/src may import those on later lines, and no earlier one. */
const APP_LAYERS = [
  ['native'],
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['sync', 'reports'],
  ['charts'],
  ['series'],
  ['services'],
  ['records'],
  ['styles', 'config', 'types', 'utils'],
];
const PURE_FOLDERS = ['forecast', 'tables'];

const inApp = folders => folders.map(folder => `app/src/${folder}`);
const inServer = folders => folders.map(folder => `server/${folder}`);

/** A `target` may not import `from` these. */
const zones = [
  { target: ['app', 'server', 'domain'], from: ['dev', 'test', 'bench'] },
  { target: 'dev', from: ['test', 'bench'] },
  { target: ['app', 'domain'], from: 'server' },
  { target: ['server', 'domain'], from: 'app' },
  { target: 'app/App.tsx', from: 'app/src/native' },
  ...APP_LAYERS.slice(1).map((layer, at) => ({
    target: inApp(layer),
    from: inApp(APP_LAYERS.slice(0, at + 1).flat()),
  })),
  ...PURE_FOLDERS.map(folder => ({
    target: inApp([folder]),
    from: 'app/src',
    except: [folder],
  })),
  {
    target: inServer(['app.ts', 'routes', 'middleware', 'services']),
    from: 'server/db',
  },
  {
    target: inServer(['services', 'db']),
    from: inServer(['routes', 'middleware']),
  },
];

const importDirections = {
  files: '*.{js,ts,tsx}',
  excludedFiles: '*.test.ts',
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
  },
};

/** The browser preview has all of these, so only lint would notice. */
const missingOnHermes = {
  files: ['app/App.tsx', 'app/src/**', 'domain/**'],
  excludedFiles: '*.test.ts',
  rules: {
    'no-console': 'error',
    'no-restricted-globals': [
      'error',
      ...[
        'Buffer',
        'crypto',
        'document',
        'localStorage',
        'structuredClone',
        'window',
      ].map(name => ({
        name,
        message: 'A phone does not have it.',
      })),
    ],
    'no-restricted-properties': [
      'error',
      ...[
        'toSorted',
        'groupBy',
        'fromAsync',
        'formatToParts',
        'formatRange',
        'throwIfAborted',
        'DisplayNames',
        'ListFormat',
        'Locale',
        'PluralRules',
        'RelativeTimeFormat',
        'Segmenter',
      ].map(property => ({ property, message: 'Hermes does not have it.' })),
    ],
    'no-restricted-syntax': [
      'error',
      {
        selector: 'Property[key.name=/^(notation|signDisplay)$/]',
        message: 'Hermes on iOS lacks this option of Intl.NumberFormat.',
      },
    ],
  },
};

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', '.cache', 'app/android', 'app/ios', '!.eslintrc.js'],
  plugins: ['@typescript-eslint', 'import'],
  rules: { '@typescript-eslint/no-explicit-any': 'error' },
  overrides: [
    { files: '*.js', parser: '@typescript-eslint/parser' },
    missingOnHermes,
    importDirections,
  ],
};
