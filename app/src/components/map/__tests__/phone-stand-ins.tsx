import { createPlane } from "@park/domain/geo/plane";
import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { createStore, Provider } from "jotai";
import { PaperProvider } from "react-native-paper";
import { ConfirmDialog } from "@/components/shell/confirm-dialog";
import { MessageSnackbar } from "@/components/shell/message-snackbar";
import { TapShield } from "@/components/shell/tap-shield";
import { ContentContext } from "@/hooks/content/use-content";
import "@/i18n/i18n";

const plane = createPlane({ lat: 33, lng: -117 });
/** The position so many meters east and south of the park's gate. */
export const at = (x, y) => plane.toLatLng({ x, y });

const place = (id, name, category, x, y, more = {}) => ({ id, name, category, description: "", ...at(x, y), ...more });
const path = (stepFree, ...corners) => ({
  kind: "path",
  walkable: true,
  stepFree,
  points: corners.map(([x, y]) => at(x, y)),
});

const PARK = {
  species: [],
  shows: [],
  attractions: [],
  schedule: [],
  mapPoints: [
    place("gate", "Gate", "exit", 0, 0, { mainEntrance: true }),
    place("lions", "Lions", "animal", 0, -200),
    place("toilets", "Toilets", "restroom", 130, -100),
    place("lookout", "Lookout", "attraction", -100, -200),
  ],
  parkInfo: {
    timeZone: "UTC",
    openDays: [],
    boundary: [at(-150, 20), at(150, 20), at(150, -250), at(-150, -250)],
    boundaryAnnexes: [],
    areas: [],
    paths: [
      path(true, [0, 0], [0, -100], [0, -200]),
      path(true, [0, -100], [130, -100]),
      path(false, [0, -200], [-100, -200]),
    ],
  },
};

/** Plays the phone's location service, for a test file that mocks expo-location. */
export function standInForLocation({ granted }) {
  const watchers = new Set();
  const toPosition = ({ lat, lng }) => ({ coords: { latitude: lat, longitude: lng, accuracy: 5 } });
  const gps = {
    watchers,
    heading: undefined,
    moveTo: (position) => act(() => watchers.forEach((watcher) => watcher(toPosition(position)))),
  };

  Location.getForegroundPermissionsAsync.mockImplementation(async () => ({ granted }));
  Location.requestForegroundPermissionsAsync.mockImplementation(async () => ({ granted: (granted = true) }));
  Location.getCurrentPositionAsync.mockResolvedValue(toPosition(at(0, -10)));
  Location.watchPositionAsync.mockImplementation(async (_options, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
  Location.watchHeadingAsync.mockImplementation(async (watcher) => {
    gps.heading = watcher;
    return { remove: () => (gps.heading = undefined) };
  });
  return gps;
}

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export async function press(name, role = "button") {
  fireEvent.press(screen.getByRole(role, { name }));
  await layOut();
}

/** A finger's tap, always in the same place. `press` has no place, like a keyboard, so it never makes a double tap. */
export async function tapInPlace(name) {
  fireEvent.press(screen.getByRole("button", { name }), { nativeEvent: { pageX: 280, pageY: 420 } });
  await wait();
}

/** Jest has no layout engine. The second round measures the map, which mounts once its controls are measured. */
export async function layOut() {
  for (let round = 0; round < 2; round++) {
    await wait();
    for (const view of screen.root.findAll(({ type, props }) => type === "View" && props.onLayout)) {
      const height = view.props.testID === "park-map" ? 700 : 60;
      fireEvent(view, "layout", { persist() {}, nativeEvent: { layout: { x: 0, y: 0, width: 360, height } } });
    }
  }
  await wait();
}

const Tabs = createBottomTabNavigator();

/** Shows a screen as one of two tabs, in a small park. */
export async function showInPark(Screen, params = undefined) {
  const store = createStore();
  render(
    <Provider store={store}>
      <QueryClientProvider client={new QueryClient()}>
        <ContentContext value={PARK}>
          <PaperProvider>
            <NavigationContainer>
              <Tabs.Navigator screenOptions={{ headerShown: false }}>
                <Tabs.Screen name="Shown" component={Screen} initialParams={params} />
                <Tabs.Screen name="Elsewhere">{() => null}</Tabs.Screen>
              </Tabs.Navigator>
            </NavigationContainer>
            <ConfirmDialog />
            <MessageSnackbar />
            <TapShield />
          </PaperProvider>
        </ContentContext>
      </QueryClientProvider>
    </Provider>,
  );
  await layOut();
  return store;
}
