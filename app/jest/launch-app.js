import { timeoutManager } from "@tanstack/react-query";
import { act, configure, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { getLinkingURL } from "expo-linking";
import { AppState } from "react-native";
import { App } from "@/app";
import { navigationRef } from "@/navigation/navigation-ref";
import { setNow } from "./fakes/fake-clock";
import { network } from "./fakes/fake-network";

configure({ asyncUtilTimeout: 30_000 });

// A query is kept for five minutes after its screen has gone, and its timer would keep Jest waiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

/** Starts the whole app at an address, as a cold start does. Calling it again is a kill and a relaunch. */
export async function launchApp(path = "/") {
  if (navigationRef.isReady()) screen.unmount();
  getLinkingURL.mockReturnValue(`wildlifepark://${path.slice(1)}`);
  AppState.addEventListener.mockClear();
  // The app syncs, downloads and saves in its own time, as on a phone, so no `act` could enclose its updates.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  render(<App />);
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
}

export async function tap(name, role = "button") {
  await userEvent.press(await screen.findByRole(role, { name }));
}

/** Leaves the app and comes back to it. */
export async function returnToApp() {
  for (const state of ["background", "active"]) {
    const { calls, results } = AppState.addEventListener.mock;
    const listening = calls.filter(
      ([event], index) => event === "change" && !results[index].value?.remove.mock.calls.length,
    );
    await act(async () => listening.forEach(([, listener]) => listener(state)));
  }
}

/** Returns to the app at `time`, when the next sync brings this change. */
export async function syncChange(time, change) {
  network.intercept(async (request, send) => {
    const response = await send();
    if (request.url !== "/content/sync") return response;
    const answer = JSON.parse(response.data);
    change(answer);
    return { ...response, data: JSON.stringify(answer) };
  });
  setNow(time);
  await returnToApp();
}
