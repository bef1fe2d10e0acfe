import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

export const haptics = {
  tap: (): void => void impactAsync(ImpactFeedbackStyle.Light),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success),
  failure: (): void => void notificationAsync(NotificationFeedbackType.Error),
};
