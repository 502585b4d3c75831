// No result may depend on the process's zone, so it differs from every test brand's.
process.env.TZ = 'America/Los_Angeles';

const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  // These ship only ES modules, which Jest cannot load untransformed.
  transformIgnorePatterns: [
    '/node_modules/(?!(country-to-currency|jose|sql-template-tag)/)',
  ],
};

const databaseProject = {
  ...nodeProject,
  globalSetup: '<rootDir>/test/support/createTemplateDatabase.ts',
  globalTeardown: '<rootDir>/test/support/dropTemplateDatabase.ts',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpDatabaseTests.ts'],
};

module.exports = {
  // This only catches hangs. A test may start server processes, or compile components with a cold cache.
  testTimeout: 180_000,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
  projects: [
    {
      displayName: 'app',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
      testMatch: ['<rootDir>/test/app/**/*.test.{ts,tsx}'],
    },
    {
      ...nodeProject,
      displayName: 'domain',
      testMatch: ['<rootDir>/test/domain/**/*.test.ts'],
    },
    {
      ...databaseProject,
      displayName: 'server',
      testMatch: ['<rootDir>/test/{server,contract}/**/*.test.ts'],
    },
    // The drill takes about 50 connections, so npm test runs it after the other projects.
    {
      ...databaseProject,
      displayName: 'drill',
      testMatch: ['<rootDir>/test/drill/*.test.ts'],
    },
  ],
};
