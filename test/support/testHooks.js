import { serverErrors } from './fakeApi/createFakeServer';

// Monday, June 15, 2026, at noon in the tests' time zone.
const START_TIME = Date.parse('2026-06-15T12:00:00-06:00');

// Importing this module gives each test in the file a fake clock. It also fails a test that logs a
// warning or an error, or whose requests or replies differ from server/openapi.json.

export function resetClock() {
  jest.useFakeTimers({ now: START_TIME });
}

// Installed on import, which also mutes the deprecation notice that @react-navigation/stack logs
// as it loads. Jest's `clearMocks` empties the recorded calls before each test.
jest.spyOn(console, 'error').mockImplementation(() => {});
jest.spyOn(console, 'warn').mockImplementation(() => {});

beforeEach(resetClock);

afterEach(() => {
  expect(serverErrors.splice(0)).toEqual([]);
  expect([...console.error.mock.calls, ...console.warn.mock.calls]).toEqual([]);
});
