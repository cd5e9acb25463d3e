import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";

// Some phones have no motor, and nobody needs telling.
const ignore = () => undefined;

export function feelSelection(): void {
  selectionAsync().catch(ignore);
}

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(ignore);
}
