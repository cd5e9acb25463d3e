import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import * as Location from "expo-location";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { walkingDirectionsUrl } from "@/services/links/external-links";
import {
  at,
  layOut,
  press,
  showInPark,
  standInForLocation,
  tapInPlace,
  wait,
} from "../../map/__tests__/phone-stand-ins";
import { files } from "../../../../jest/fakes/fake-file-system";
import { ParkingScreen } from "../parking-screen";

jest.mock("expo-location");
jest.mock("expo-linking");
jest.mock("@/services/photos/photo-picker", () => ({
  pickPhoto: async () => ({ status: "picked", photo: { uri: "file:///cache/row.jpg" } }),
}));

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
  expect(Linking.openURL).toHaveBeenCalledWith(walkingDirectionsUrl(at(0, -10)));
});

it.each([150, 400])("keeps the old spot when Save anyway is tapped twice, %i ms apart", async (gap) => {
  const store = await showInPark(ParkingScreen);
  await press("Save here");
  const oldSpot = store.get(parkingSpotAtom);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 33.001, longitude: -117, accuracy: 80 } });
  await press("New spot");
  await press("Save here");

  await tapInPlace("Save anyway");
  await wait(gap);
  await tapInPlace("Replace");
  expect(screen.getByText("Replace your saved spot?")).toBeOnTheScreen();
  expect(store.get(parkingSpotAtom)).toBe(oldSpot);

  await wait(500);
  await tapInPlace("Replace");
  expect(store.get(parkingSpotAtom)).toMatchObject({ accuracyM: 80 });
});

it.each([150, 2000])("stores the photo once when a slow save is tapped again after %i ms", async (gap) => {
  const slowRead = () => new Promise((resolve) => setTimeout(resolve, 3000, new Uint8Array(3)));
  jest.spyOn(File.prototype, "bytes").mockImplementation(slowRead);
  const store = await showInPark(ParkingScreen);
  await press("Choose photo");
  await press(/^Drop a pin/);
  fireEvent(screen.getByTestId("pin-exit"), "accessibilityAction");

  await tapInPlace("Save this spot");
  await wait(gap);
  await tapInPlace("Save this spot");
  await wait(5000);
  expect([...files.keys()]).toEqual([expect.stringContaining(store.get(parkingSpotAtom).photoUri)]);
});
