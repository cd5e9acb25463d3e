import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

// Some phones cannot vibrate, so errors are ignored.
const ignore = () => undefined;

export function feelSelection(): void {
  selectionAsync().catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
