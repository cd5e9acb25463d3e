const { getCalendars, getLocales } = require("expo-localization");

jest.mock("expo-localization", () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

beforeEach(() => {
  getCalendars.mockReturnValue([{ uses24hourClock: false }]);
  getLocales.mockReturnValue([{ measurementSystem: "us" }]);
});
