// A zone far from the district's, so that any use of the phone's zone fails a test.
process.env.TZ = 'Asia/Tokyo';

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      'node_modules/(?![^/]*react-native|@notifee|@react-navigation|@shopify|standard-navigation)',
    ],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  // Each worker's server opens about ten of PostgreSQL's default 100 connections.
  maxWorkers: 4,
  // A worker's heap grows with each file, and a large heap delays its exit.
  workerIdleMemoryLimit: '500MB',
  testTimeout: 120_000,
};
