import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

const IOS_EFFECTS = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  medium: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export type HapticEffect = keyof typeof IOS_EFFECTS;

/** On Android, the calls above run the vibration motor, even if touch feedback is turned off. */
const ANDROID_EFFECTS: Record<HapticEffect, Haptics.AndroidHaptics> = {
  light: Haptics.AndroidHaptics.Virtual_Key,
  medium: Haptics.AndroidHaptics.Long_Press,
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Confirm,
  error: Haptics.AndroidHaptics.Reject,
};

/** Plays `effect`. Errors are ignored: a device that lacks the effect rejects the call. */
export function playHaptic(effect: HapticEffect): void {
  const playback =
    Platform.OS === 'android'
      ? Haptics.performAndroidHapticsAsync(ANDROID_EFFECTS[effect])
      : IOS_EFFECTS[effect]();
  playback.catch(() => undefined);
}
