import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, userEvent } from "@testing-library/react-native";
import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import * as Location from "expo-location";
import { AccessibilityInfo } from "react-native";
import MapView from "react-native-maps";
import { MapScreen } from "../map-screen";
import { at, layOut, press, showInPark, standInForLocation, wait } from "./phone-stand-ins";

jest.mock("expo-location");

const googleMap = () => screen.getByTestId("google-map");
const pinKinds = () => screen.getAllByTestId(/^pin-/).map(({ props }) => props.testID);
const setKeys = (hasKey) => (Constants.expoConfig.extra.googleMaps = { android: hasKey, ios: hasKey });

async function touchBeneathMap(down, up) {
  fireEvent(screen.getByTestId("early-tap-catcher"), "responderGrant", { nativeEvent: down });
  fireEvent(screen.getByTestId("early-tap-catcher"), "responderRelease", { nativeEvent: up });
  await layOut();
}

let gps;
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  onlineManager.setOnline(true);
  setKeys(true);
  gps = standInForLocation({ granted: false });
});

describe("on a phone with a key", () => {
  it("shows the park on Google Maps with image markers, and filters them", async () => {
    await showInPark(MapScreen);
    expect(googleMap().props.provider).toBe("google");
    expect(screen.getByTestId("pin-animal").props).toMatchObject({
      image: expect.anything(),
      tracksViewChanges: false,
    });
    expect(pinKinds()).toHaveLength(4);

    await press("Restrooms", "checkbox");
    expect(pinKinds()).toEqual(["pin-restroom"]);
  });

  it("holds a camera move until the map is ready, then centers the pin above the sheet", async () => {
    await showInPark(MapScreen);
    await press(/^Search/);
    await press(/^Lions, Animal ·/);
    expect(MapView.moves).toEqual([]);

    fireEvent(googleMap(), "mapReady");
    const [region] = MapView.moves;
    expect(region.longitude).toBeCloseTo(at(0, -200).lng, 6);
    expect(Math.abs(region.latitude - at(0, -200).lat)).toBeLessThan(region.latitudeDelta / 10);
  });

  it("opens a pin that is tapped before Google takes touches, and ignores a drag", async () => {
    await showInPark(MapScreen);
    const { initialRegion } = googleMap().props;
    const dpPerDegree = 640 / initialRegion.latitudeDelta;
    const lions = { locationX: 180, locationY: 320 - (at(0, -200).lat - initialRegion.latitude) * dpPerDegree };
    await userEvent.press(screen.getByTestId("pin-animal"));

    await touchBeneathMap(lions, { ...lions, locationX: 220 });
    expect(screen.queryByRole("button", { name: "Walk there" })).toBeNull();
    await touchBeneathMap(lions, lions);
    expect(screen.getByRole("heading", { name: "Lions" })).toBeOnTheScreen();
  });

  it("falls back to the drawn map, with a notice, when Google never loads", async () => {
    await showInPark(MapScreen);
    await wait(10_000);
    expect(screen.getByTestId("drawn-map")).toBeOnTheScreen();
    expect(screen.getByText(/Google Maps didn't load/)).toBeOnTheScreen();
    expect(pinKinds()).toHaveLength(4);
  });

  it("keeps a map that has loaded, and draws its own without a word when the signal goes", async () => {
    await showInPark(MapScreen);
    fireEvent(googleMap(), "mapLoaded");
    await wait(10_000);
    expect(googleMap()).toBeOnTheScreen();

    act(() => onlineManager.setOnline(false));
    expect(screen.getByTestId("drawn-map")).toBeOnTheScreen();
    expect(screen.queryByText(/Google Maps/)).toBeNull();
  });
});

it("never mounts Google Maps without a key", async () => {
  setKeys(false);
  await showInPark(MapScreen);
  expect(screen.queryByTestId("google-map")).toBeNull();
  expect(screen.getByTestId("drawn-map")).toBeOnTheScreen();
});

it("asks for location only on a tap, follows the visitor, and stops watching out of sight", async () => {
  await showInPark(MapScreen, { walkTo: "lions" });
  expect(screen.getByText("4 min · 650 ft")).toBeOnTheScreen();
  expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();

  await press("My location");
  await gps.moveTo(at(0, -140));
  expect(screen.getByText("1 min · 200 ft")).toBeOnTheScreen();
  await gps.moveTo(at(60, -100));
  expect(screen.getByText("3 min · 500 ft")).toBeOnTheScreen();

  act(() => gps.heading({ trueHeading: 91 }));
  expect(googleMap().findAll(({ props }) => props.rotation === 90)).not.toEqual([]);

  fireEvent.press(screen.getByText("Elsewhere"));
  await wait();
  expect([gps.watchers.size, gps.heading]).toEqual([0, undefined]);
});

it("gives direction and distance, and draws no line, where there is no step-free way", async () => {
  await showInPark(MapScreen, { walkTo: "lookout" });
  expect(screen.getByText(/This way has steps/)).toBeOnTheScreen();
  expect(screen.getByTestId("route-line")).toBeOnTheScreen();

  await press("Step-free", "checkbox");
  expect(screen.getByText("No step-free route")).toBeOnTheScreen();
  expect(screen.getByText("It is 750 ft northwest, in a straight line.")).toBeOnTheScreen();
  expect(screen.queryByTestId("route-line")).toBeNull();
});

it("has the screen reader say the walk, each new minute of it, and nothing once the map is out of sight", async () => {
  const said = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([words]) => words);
  await showInPark(MapScreen, { walkTo: "lions" });
  await press("My location");
  for (const metersNorth of [100, 110, 140]) await gps.moveTo(at(0, -metersNorth));
  expect(said()).toEqual(["To Lions", "3\u00a0min", "2\u00a0min", "1\u00a0min"]);

  fireEvent.press(screen.getByText("Elsewhere"));
  await wait();
  expect(said()).toHaveLength(4);
});

it("starts a walk from any place in the list", async () => {
  await showInPark(MapScreen, { walkTo: "lions" });
  await press("From Gate");
  await press(/^Toilets/);
  expect(screen.getByText("4 min · 750 ft")).toBeOnTheScreen();
});

it.each([
  ["metric", "4 min · 200 m"],
  ["uk", "4 min · 650 ft"],
])("tells a phone that is set to %s units that the walk is %s", async (measurementSystem, walk) => {
  getLocales.mockReturnValue([{ measurementSystem }]);
  await showInPark(MapScreen, { walkTo: "lions" });
  expect(screen.getByText(walk)).toBeOnTheScreen();
});
