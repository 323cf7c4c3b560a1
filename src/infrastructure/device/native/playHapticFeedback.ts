import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

import type { HapticFeedback } from '../services';

// These need no VIBRATE permission and, unlike Confirm and Reject, exist before Android 11.
const ANDROID_HAPTICS = {
  selection: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Context_Click,
  error: Haptics.AndroidHaptics.Long_Press,
};

const IOS_NOTIFICATIONS = {
  success: Haptics.NotificationFeedbackType.Success,
  error: Haptics.NotificationFeedbackType.Error,
};

export function playHapticFeedback(feedback: HapticFeedback): void {
  if (Platform.OS === 'android') {
    void Haptics.performAndroidHapticsAsync(ANDROID_HAPTICS[feedback]);
  } else if (feedback === 'selection') {
    void Haptics.selectionAsync();
  } else {
    void Haptics.notificationAsync(IOS_NOTIFICATIONS[feedback]);
  }
}
