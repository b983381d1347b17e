const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

// A zone far from the district's, so that any use of the phone's zone fails a test.
process.env.TZ = 'Asia/Tokyo';

// With V8's default of 16 MB, a worker spends an eighth of its time in garbage collection.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

// A source or test file that matches either pattern has its tests run as Android too.
const ANDROID_PATH_PATTERN = /^src\/platform\/native\/|\.(android|ios)\./;
const ANDROID_CONTENT_PATTERN = /\bPlatform\.(OS|select|Version)\b|acceptance check/;

function listFiles(directory) {
  return readdirSync(path.join(__dirname, directory), { recursive: true })
    .map(file => path.posix.join(directory, ...file.split(path.sep)))
    .filter(file => /\.tsx?$/.test(file));
}

function needsAndroidRun(file) {
  const content = readFileSync(path.join(__dirname, file), 'utf8');
  return ANDROID_PATH_PATTERN.test(file) || ANDROID_CONTENT_PATTERN.test(content);
}

/** Returns a glob for the tests of `file`: for "a/b.ts", these are "a/b.test.ts" and "a/b.c.test.ts". */
function getTestGlob(file) {
  const [pathWithoutExtensions] = file.split('.');
  return `<rootDir>/${pathWithoutExtensions}{,.*}.test.{ts,tsx}`;
}

const androidTestGlobs = ['src', 'test']
  .flatMap(listFiles)
  .filter(needsAndroidRun)
  .map(getTestGlob);

const TYPESCRIPT_PARSER = { syntax: 'typescript', tsx: true };
const FLOW_PARSER = { syntax: 'flow', jsx: true, all: true, enums: true, components: true };

// An import is evaluated on first use, as Metro's inline requires do on the phone.
const LAZY_IMPORTS = { lazy: { patterns: ['.*'] } };

/** With Babel, each worker would spend about 40 s compiling before its first test. */
function defineTransform(parser, moduleOptions = {}) {
  const jsc = { parser, transform: { react: { runtime: 'automatic' } } };
  return ['@swc/jest', { jsc, module: moduleOptions }];
}

function defineProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    // In Jest's sandbox, each read of a global is a call into C++.
    sandboxInjectedGlobals: ['Object', 'Array', 'Error'],
    transform: {
      // Test support modules register hooks when they are imported.
      '\\.test\\.tsx?$|/test/support/': defineTransform(TYPESCRIPT_PARSER),
      '\\.tsx?$': defineTransform(TYPESCRIPT_PARSER, LAZY_IMPORTS),
      '\\.m?js$': defineTransform(FLOW_PARSER, LAZY_IMPORTS),
    },
    transformIgnorePatterns: [
      'node_modules/(?![^/]*react-native|@notifee|@react-navigation|@shopify|standard-navigation)',
    ],
  };
}

module.exports = {
  // Every test file runs as iOS.
  projects: [defineProject('ios'), { ...defineProject('android'), testMatch: androidTestGlobs }],
  globalSetup: '<rootDir>/test/support/globalSetup.js',
  globalTeardown: '<rootDir>/test/support/globalTeardown.js',
  // Each worker's server opens up to 20 of PostgreSQL's default 100 connections.
  maxWorkers: 4,
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
