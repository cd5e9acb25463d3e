import { DATE, PARK, PATHS, withItem } from "@park/domain/planner/__tests__/day-fixtures";
import { toPlanItem } from "@park/domain/schedule/plan-entries";
import { NavigationContainer } from "@react-navigation/native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { PaperProvider, Text } from "react-native-paper";
import { trialVisitAtom } from "@/atoms/clock-atoms";
import { itineraries, wishes } from "@/atoms/planner-atoms";
import { planItems } from "@/atoms/schedule-atoms";
import { ConfirmDialog } from "@/components/shell/confirm-dialog";
import { ContentContext } from "@/hooks/content/use-content";
import "@/i18n/i18n";
import { ItineraryNextCard } from "../itinerary-next-card";
import { ItinerarySection } from "../itinerary-section";
import { WantToSeeAction } from "../want-to-see-action";

const parkInfo = {
  timeZone: "UTC",
  paths: PATHS,
  openDays: [{ date: DATE, open: true, openTime: "09:00", closeTime: "17:00" }],
};

let store;
let client;

/** "Try a visit" sets the clock, and puts the visitor at the entrance. */
const setClock = (time) => store.set(trialVisitAtom, { offsetMs: Date.parse(`${DATE}T${time}:00Z`) - Date.now() });

beforeEach(async () => {
  store = createStore();
  client = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  await setClock("10:40");
});

function App({ park = PARK }) {
  return (
    <Provider store={store}>
      <QueryClientProvider client={client}>
        <ContentContext value={{ ...park, parkInfo }}>
          <NavigationContainer>
            <PaperProvider>
              <WantToSeeAction kind="species" id="peacock" />
              <ItineraryNextCard fallback={<Text>No itinerary</Text>} />
              <ItinerarySection date={DATE} />
              <ConfirmDialog />
            </PaperProvider>
          </NavigationContainer>
        </ContentContext>
      </QueryClientProvider>
    </Provider>
  );
}

const find = (role, name) => screen.findAllByRole(role, { name }, { timeout: 10_000 }).then(([first]) => first);
const press = async (name, role = "button") => userEvent.press(await find(role, name));
const storedStops = () => store.get(itineraries.allAtom)[0].stops.map(({ id }) => id);

async function planHighlights(...starIds) {
  for (const item of PARK.schedule.filter(({ id }) => starIds.includes(id))) {
    await store.set(planItems.saveAtom, toPlanItem({ ...item, type: "show" }, `${DATE}T08:00:00Z`));
  }
  render(<App />);
  expect(screen.getByText("No itinerary")).toBeOnTheScreen();
  await press("Plan a day of highlights");
  await find("button", "Replan from here");
}

it("plans a day of highlights in one tap, and offers a replan when a wish is added", async () => {
  await planHighlights();
  expect(screen.getByText("Next in your day")).toBeOnTheScreen();
  expect(store.get(wishes.allAtom)).toContainEqual({ kind: "attraction", id: "safari" });
  expect(screen.queryByRole("button", { name: "Replan" })).toBeNull();

  await press("Want to see", "checkbox");
  await press("Replan");
  expect(await screen.findByText("Has no fixed place on the map", {}, { timeout: 10_000 })).toBeOnTheScreen();
});

it("flags two stars that cannot both be reached, with the walk between them", async () => {
  await planHighlights("birds-am", "seals-am");
  expect(screen.getByText(/They are a 15 min walk apart, with 5 min between them/)).toBeOnTheScreen();
});

it("gives a stop more time, skips it and puts it back", async () => {
  await planHighlights();
  await press(/^safari, /);
  await press("More time");
  expect(await screen.findAllByText("50 min")).toHaveLength(2);

  await press("Skip this stop");
  await screen.findByText("Skipped");
  expect(screen.queryByRole("checkbox", { name: "Done: safari" })).toBeNull();
  await press("Put back");
  expect(await find("checkbox", "Done: safari")).not.toBeChecked();
});

it("keeps a moved show where it was until the visitor replans", async () => {
  await planHighlights("seals-am");
  const before = store.get(itineraries.allAtom);
  screen.rerender(<App park={withItem("seals-am", { start: "16:00", end: "16:20" })} />);
  expect(screen.getAllByText("seals-am has moved from 11:35–11:55 AM to 4:00–4:20 PM.")).toHaveLength(2);
  expect(store.get(itineraries.allAtom)).toEqual(before);

  await press("Replan");
  expect(await screen.findByText("4:00 PM", {}, { timeout: 10_000 })).toBeOnTheScreen();
  expect(screen.queryByText("The schedule has changed")).toBeNull();
});

it("asks a visitor who has ticked nothing off whether the morning's stops were made", async () => {
  await planHighlights("seals-am");
  await act(() => setClock("12:05"));
  await press("Replan from here");
  await press("Yes");
  await waitFor(() => expect(storedStops()).not.toContain("seals-am"), { timeout: 10_000 });
  expect(await find("checkbox", "Done: seals-am")).toBeChecked();
});

it("leaves the day as it was when the question about past stops is dismissed", async () => {
  await planHighlights("seals-am");
  await act(() => setClock("12:05"));
  const before = store.get(itineraries.allAtom);
  await press("Replan from here");
  await press("Close");
  expect(await find("button", "Replan from here")).toBeEnabled();
  expect(store.get(itineraries.allAtom)).toBe(before);

  await press("Replan from here");
  await press("Not yet");
  await waitFor(() => expect(store.get(itineraries.allAtom)).not.toEqual(before), { timeout: 10_000 });
});
