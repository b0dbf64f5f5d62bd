module.exports = {
  displayName: 'engine',
  testEnvironment: 'node',
  // The app's Babel configuration, so that the tests run the code that the phone runs.
  transform: { '\\.ts$': ['babel-jest', { configFile: require.resolve('../babel.config.js') }] },
};
