import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// Android's own feedback follows the user's touch setting and needs no VIBRATE permission.
const effects = Platform.select({
  android: {
    selection: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Clock_Tick),
    success: () => Haptics.performAndroidHapticsAsync(Haptics.AndroidHaptics.Confirm),
  },
  ios: {
    selection: () => Haptics.selectionAsync(),
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  },
});

// An effect that the device lacks is not an error for the user.
const playEffect = (effect) => effect().catch(() => {});

export const haptics = {
  playSelection: () => playEffect(effects.selection),
  playSuccess: () => playEffect(effects.success),
};
