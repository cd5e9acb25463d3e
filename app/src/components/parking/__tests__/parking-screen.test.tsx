import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { Platform } from "react-native";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { at, layOut, press, showInPark, standInForLocation, wait } from "../../map/__tests__/phone-stand-ins";
import { ParkingScreen } from "../parking-screen";

jest.mock("expo-location");
jest.mock("expo-linking");

beforeEach(() => {
  jest.useFakeTimers();
  standInForLocation({ granted: false });
});

const typeNote = (note) => fireEvent.changeText(screen.getByLabelText("Note (optional)"), note);

it("times out to the manual pin when the GPS never answers, and keeps the note", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const store = await showInPark(ParkingScreen);
  typeNote("Row 4");
  await press("Save here");
  await wait(10_000);
  await layOut();
  expect(screen.getByText(/Your position could not be found/)).toBeOnTheScreen();

  fireEvent(screen.getByTestId("pin-exit"), "accessibilityAction");
  await press("Save this spot");
  expect(store.get(parkingSpotAtom)).toEqual({ ...at(0, 0), note: "Row 4", savedAt: expect.any(String) });
});

it("says so and keeps the form when the spot cannot be stored", async () => {
  const store = await showInPark(ParkingScreen);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));
  typeNote("Row 4");
  await press("Save here");
  expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Row 4")).toBeOnTheScreen();
  expect(store.get(parkingSpotAtom)).toBeUndefined();
});

it("opens the system's maps app on a walk to the car", async () => {
  await showInPark(ParkingScreen);
  await press("Save here");
  await press("Directions");
  const car = `${at(0, -10).lat},${at(0, -10).lng}`;
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${car}&dirflg=w`,
      android: `https://www.google.com/maps/dir/?api=1&destination=${car}&travelmode=walking`,
    }),
  );
});
