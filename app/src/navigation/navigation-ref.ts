import { createNavigationContainerRef } from "@react-navigation/native";
import type { Reminder } from "@/services/reminders/notifications";

/** For what happens outside any screen, such as a tapped reminder. */
export const navigationRef = createNavigationContainerRef();

export function openPlanAt({ date, entryId }: Reminder) {
  const open = () =>
    navigationRef.navigate(
      "Tabs",
      { screen: "Schedule", params: { date, view: "plan", item: entryId } },
      { pop: true },
    );
  if (navigationRef.isReady()) return open();

  const stopListening = navigationRef.addListener("ready", () => {
    stopListening();
    open();
  });
}
