module.exports = {
  displayName: 'sync',
  rootDir: '../..',
  roots: ['<rootDir>/test/sync'],
  testEnvironment: 'node',
  testTimeout: 600_000,
};
