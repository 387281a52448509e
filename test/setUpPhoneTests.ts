// The library's own mock: its provider renders nothing until the native view reports insets.
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// React reports a misused component or a missing key only on the console.
const consoleProblems: unknown[][] = [];
console.error = console.warn = (...parameters) => consoleProblems.push(parameters);
afterEach(() => expect(consoleProblems.splice(0)).toEqual([]));
