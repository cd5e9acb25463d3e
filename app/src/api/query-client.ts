import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { watchConnectivity, watchForeground } from "@/services/lifecycle/lifecycle";

export function createQueryClient(): QueryClient {
  onlineManager.setEventListener(watchConnectivity);
  focusManager.setEventListener(watchForeground);

  return new QueryClient({
    defaultOptions: {
      // No automatic retries: the visitor must get a retry button after fifteen seconds.
      queries: { retry: false },
      // By default an offline mutation waits and is sent later without asking. It should fail at once.
      mutations: { networkMode: "always" },
    },
  });
}
