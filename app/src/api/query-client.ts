import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { watchConnectivity , watchForeground } from "@/services/lifecycle/lifecycle";

export function createQueryClient(): QueryClient {
  onlineManager.setEventListener(watchConnectivity);
  focusManager.setEventListener(watchForeground);

  return new QueryClient({
    defaultOptions: {
      // Silent retries would stretch the fifteen seconds after which a visitor gets a retry button.
      queries: { retry: false },
      // A paused mutation would be sent later, behind the visitor's back.
      mutations: { networkMode: "always" },
    },
  });
}
