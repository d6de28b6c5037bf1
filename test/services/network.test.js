import NetInfo from '@react-native-community/netinfo';

import { createNetwork } from '../../services/network';

test.each([
  [true, true],
  [null, true],
  [false, false],
])('isConnected %s is reported as isOnline %s', (isConnected, expectedIsOnline) => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(listener.mock.calls).toEqual([[expectedIsOnline]]);
});

test('subscribe returns the function that unsubscribes', () => {
  const unsubscribe = jest.fn();
  NetInfo.addEventListener.mockReturnValueOnce(unsubscribe);

  expect(createNetwork().subscribe(jest.fn())).toBe(unsubscribe);
});

test("NetInfo's reachability requests are off", () => {
  createNetwork();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
