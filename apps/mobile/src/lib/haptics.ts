import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

/** Android's own feedback needs no vibration permission. Where a phone has none, the press still works. */
const feedback = (android: Haptics.AndroidHaptics, ios: () => Promise<void>) => () =>
  void (Platform.OS === 'android' ? Haptics.performAndroidHapticsAsync(android) : ios()).catch(
    () => undefined,
  );

export const haptics = {
  tap: feedback(Haptics.AndroidHaptics.Virtual_Key, () =>
    Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  ),
  select: feedback(Haptics.AndroidHaptics.Clock_Tick, () => Haptics.selectionAsync()),
  success: feedback(Haptics.AndroidHaptics.Confirm, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  ),
  warning: feedback(Haptics.AndroidHaptics.Reject, () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  ),
};
