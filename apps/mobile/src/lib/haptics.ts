import * as Haptics from 'expo-haptics';

/** A phone with no motor, or with it switched off, is no reason for a press to fail. */
const quietly = (feedback: () => Promise<void>) => () => void feedback().catch(() => undefined);

export const haptics = {
  tap: quietly(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light)),
  select: quietly(() => Haptics.selectionAsync()),
  success: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success)),
  warning: quietly(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
