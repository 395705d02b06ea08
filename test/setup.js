import { format } from 'node:util';

import { configure } from '@testing-library/react-native';

import { START_TIME } from './startTime';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

require('react-native-reanimated').setUpTests();

// Timeouts count fake time, so a slow machine fails no test.
configure({ asyncUtilTimeout: 3_000 });

const EXPECTED_WARNINGS = [
  // The test renderer has no native view handles, which the bottom sheet asks for.
  "Couldn't find the scrollable node handle id!",
  // Logged when @react-navigation/stack is imported.
  'InteractionManager has been deprecated',
];

console.error = jest.fn();
console.warn = jest.fn();

beforeEach(() => {
  // Node's Request and Response need the real microtask functions.
  jest.useFakeTimers({ now: Date.parse(START_TIME), doNotFake: ['nextTick', 'queueMicrotask'] });
});

// A test that expects a message asserts it and then calls `mockClear`.
afterEach(() => {
  const messages = [...console.error.mock.calls, ...console.warn.mock.calls]
    .map((call) => format(...call))
    .filter((message) => !EXPECTED_WARNINGS.some((warning) => message.startsWith(warning)));
  console.error.mockClear();
  console.warn.mockClear();
  if (messages.length > 0)
    throw new Error(`unexpected console output:\n${[...new Set(messages)].join('\n')}`);
});
