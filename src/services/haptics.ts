import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';

export interface Haptics {
  playSuccess(): void;
  playWarning(): void;
}

export const deviceHaptics: Haptics = {
  playSuccess: () => void notificationAsync(NotificationFeedbackType.Success),
  playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
};
