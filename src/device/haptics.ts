import * as Haptics from 'expo-haptics';

// A phone that cannot vibrate is no reason to fail.
const ignore = () => {};

export function hapticSaved(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignore);
}

export function hapticChanged(): void {
  Haptics.selectionAsync().catch(ignore);
}
