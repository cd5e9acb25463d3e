jest.mock("expo-notifications", () => require("../fakes/fake-notifications").expoNotifications);

beforeEach(() => require("../fakes/fake-notifications").notifications.reset());
