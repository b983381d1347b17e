import { focusManager, onlineManager } from '@tanstack/react-query';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { storage } from '../../src/stores/storage';
import { resetStoresInMemory } from './stores';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The library's components would be a quarter of all rendered elements. Some test files unmock it.
jest.mock('react-native-svg', () => {
  const names = ['Svg', 'G', 'Path', 'Rect', 'Circle', 'Ellipse', 'Line', 'Polyline', 'Polygon'];
  const hostComponents = Object.fromEntries(names.map(name => [name, name]));
  return { __esModule: true, default: 'Svg', ...hostComponents };
});
require('@shopify/flash-list/jestSetup');

configure({ asyncUtilTimeout: 20_000 });

// React's development build captures a stack trace for each element. Jest's limit is 100 frames.
Error.stackTraceLimit = 10;

// React Native's preset makes this a mock, which would retain every call that React makes.
performance.now = Date.now;

// A request timeout, a toast and a throttled cache write each leave a timer after the app is
// unmounted. Unless they are unreferenced, the process waits up to 15 s for them before it exits.
const startTimer = global.setTimeout;
global.setTimeout = (...args) => startTimer(...args).unref();

const consoleMessages = [];

function recordConsoleMessage(...args) {
  consoleMessages.push(`${expect.getState().currentTestName}: ${format(...args)}`);
}

beforeEach(() => {
  // Responses from the real server arrive at any time, so they cannot be wrapped in act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
  jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(async () => {
  await cleanupAsync();
  await resetStoresInMemory();
  await storage.clear();
});

// React logs each warning once, so a check after each test would pass when that test is repeated.
afterAll(() => expect(consoleMessages).toEqual([]));
