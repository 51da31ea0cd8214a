const onNode = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          ['@babel/preset-typescript', { allowDeclareFields: true }],
        ],
      },
    ],
  },
  // These ship as ES modules only.
  transformIgnorePatterns: [
    '/node_modules/(?!uuid|ensure-string|@exodus|d3-array|internmap|p-limit|yocto-queue)',
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...onNode,
      displayName: 'unit',
      testMatch: ['<rootDir>/{app/src,domain,dev,bench}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'server',
      testMatch: ['<rootDir>/{server,test/contract}/**/*.test.ts'],
    },
    {
      ...onNode,
      displayName: 'sync',
      testMatch: ['<rootDir>/test/sync/**/*.test.ts'],
    },
  ],
};
