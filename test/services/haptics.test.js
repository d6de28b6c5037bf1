import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import { haptics } from '../../services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

const EFFECTS = Platform.select({
  android: [
    ['playSelection', Haptics.performAndroidHapticsAsync, ['clock-tick']],
    ['playSuccess', Haptics.performAndroidHapticsAsync, ['confirm']],
  ],
  ios: [
    ['playSelection', Haptics.selectionAsync, []],
    ['playSuccess', Haptics.notificationAsync, ['success']],
  ],
});

describe.each(EFFECTS)('%s', (methodName, libraryMethod, expectedArguments) => {
  test("plays the platform's effect", async () => {
    await haptics[methodName]();

    expect(libraryMethod.mock.calls).toEqual([expectedArguments]);
  });

  test('resolves on a device that lacks the effect', async () => {
    libraryMethod.mockRejectedValueOnce(new Error('Haptics are not supported'));

    await expect(haptics[methodName]()).resolves.toBeUndefined();
  });
});
