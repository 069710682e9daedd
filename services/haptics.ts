import * as Haptics from 'expo-haptics';

// A device without a vibration motor may reject, which must not fail the action that was tapped.
function logHapticError(error: unknown): void {
  console.warn('Haptic feedback failed', error);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(logHapticError);
}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(logHapticError);
}

export function playErrorHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(logHapticError);
}

export function playOfferHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy).catch(logHapticError);
}
