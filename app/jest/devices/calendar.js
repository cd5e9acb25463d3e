jest.mock("expo-calendar/legacy", () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: "done", id: null })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
