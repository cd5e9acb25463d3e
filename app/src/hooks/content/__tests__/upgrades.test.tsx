import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { CONTENT_SCHEMA_FINGERPRINT } from "@park/domain/content/sync-schema";
import released from "@/atoms/__tests__/fixtures/phone-0.2.0.json";
import { readCachedContent } from "@/services/storage/content-cache";
import { setNow } from "../../../../jest/fakes/fake-clock";
import { network } from "../../../../jest/fakes/fake-network";
import { launchApp, tap } from "../../../../jest/launch-app";

/** Passes each sync's answer through `change`. Returns the `since` of each sync, as they are made. Pictures never come. */
function watchSyncs(change = (_answer) => {}) {
  const cursors = [];
  network.intercept(async (request, send) => {
    if (request.url !== "/content/sync") return new Promise(() => {});
    cursors.push(request.params.since);
    const response = await send();
    const answer = JSON.parse(response.data);
    change(answer);
    return { ...response, data: JSON.stringify(answer) };
  });
  return cursors;
}

test("an upgraded app shows what 0.2.0 stored, syncs in full as soon as it can, and then only asks for changes", async () => {
  await AsyncStorage.multiSet(Object.entries(released.storage).filter(([key]) => key.startsWith("content/")));
  network.setConnected(false);
  const cursors = watchSyncs();
  await launchApp("/animals/african-lion");
  await screen.findByText("Panthera leo");

  network.setConnected(true);
  await waitFor(async () => expect((await readCachedContent()).fingerprint).toBe(CONTENT_SCHEMA_FINGERPRINT));
  expect(cursors).toEqual([undefined]);

  const { cursor } = await readCachedContent();
  setNow("2027-03-11T18:30:00Z");
  await launchApp("/more");
  await waitFor(() => expect(cursors).toEqual([undefined, cursor]));
});

test("a newer server's content is shown without what is unknown, and an unknown processor asks for an update", async () => {
  watchSyncs((answer) => {
    answer.deleted.tours = [];
    answer.mapPoints.find(({ id }) => id === "african-lion").category = "habitat";
    answer.parkInfo.payment = { processor: "another", account: "park" };
  });
  await launchApp("/animals/african-lion");
  await screen.findByText("Panthera leo");
  expect(screen.getByRole("button", { name: "Find on map" })).toBeDisabled();

  await launchApp("/tickets");
  await tap("Add one Adult");
  await tap("Continue");
  await screen.findByText(/Update the app to buy tickets/);
  expect(screen.queryByLabelText("Card number")).toBeNull();
});
