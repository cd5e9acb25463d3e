import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from "expo-calendar/legacy";
import moment from "moment-timezone";
import { Platform } from "react-native";
import { addToCalendar } from "../device-calendar";

const entry = {
  id: "keeper-day",
  title: "Keeper Day",
  description: "",
  location: "The park",
  startDate: "2027-09-24",
  endDate: "2027-09-24",
};

afterEach(() => {
  moment.tz.setDefault();
  jest.clearAllMocks();
});

test.each(["Etc/GMT-3", "Etc/GMT+8"])("a one-day event stays on its day on a phone in %s", async (zone) => {
  moment.tz.setDefault(zone);
  await addToCalendar(entry);

  const [{ allDay, startDate, endDate }] = createEventInCalendarAsync.mock.lastCall;
  expect(allDay).toBe(true);
  expect(moment.tz(startDate, zone).hour()).toBe(12);
  for (const readIn of [zone, "UTC"]) {
    const days = [startDate, endDate].map((instant) => moment.tz(instant, readIn).format("YYYY-MM-DD"));
    expect(days).toEqual(["2027-09-24", "2027-09-24"]);
  }
});

test("only an iPhone before iOS 17 needs permission", async () => {
  const version = jest.spyOn(Platform, "Version", "get").mockReturnValue("17.0");
  requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await addToCalendar(entry)).toBe("offered");

  version.mockReturnValue("16.4");
  expect(await addToCalendar(entry)).toBe(Platform.OS === "ios" ? "denied" : "offered");
});
