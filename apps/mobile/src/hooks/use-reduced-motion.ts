import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Reanimated has such a hook, but would add its whole weight to start-up. */
export const useReducedMotion = create<boolean>((set) => {
  const follow = (reduced: boolean) => set(reduced, true);
  void AccessibilityInfo.isReduceMotionEnabled().then(follow);
  AccessibilityInfo.addEventListener('reduceMotionChanged', follow);
  return false;
});
