import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

require('react-native-reanimated').setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// The precompiled copy has no worklets under Jest, and logs an error about it.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// The ScrollView mock has no native tag, and Reanimated warns when it cannot follow its offset.
ScrollView.prototype.getScrollableNode.mockReturnValue(1);

// In fake time: long enough for a Bluetooth connection.
configure({ asyncUtilTimeout: 4000 });

let consoleSpies;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 2, 15, 9, 42) });
  consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
});

// A test that expects console output calls `console.error.mockClear()` after asserting it.
afterEach(() => {
  const messages = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  if (messages.length > 0) throw new Error(`Unexpected console output: ${messages[0].join(' ')}`);
});
