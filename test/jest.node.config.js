export default {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{domain,api,providers}/**/*.test.js'],
  transform: {},
  testTimeout: 60_000,
  // Each worker holds a connection pool, and PostgreSQL allows 100 connections by default.
  maxWorkers: Number(process.env.TEST_WORKERS ?? 3),
  workerIdleMemoryLimit: '1GB',
  globalSetup: '<rootDir>/test/support/createTemplateDatabase.js',
  globalTeardown: '<rootDir>/test/support/dropTemplateDatabase.js',
};
