import type { LinkingOptions } from "@react-navigation/native";
import { addEventListener, clearInitialURL, getLinkingURL } from "expo-linking";
import { takeBankReturn } from "../payments/stripe";

/** Shows each link that opens the app to `inspect`, and then hands it to the navigator without its fragment. */
export function watchIncomingLinks(
  inspect: (url: string) => void,
): Pick<LinkingOptions<object>, "getInitialURL" | "subscribe"> {
  function take(url: string): string | null {
    // The system would otherwise offer the same link again when the app's screen is next created.
    clearInitialURL();
    // The way back from 3-D Secure names no screen, and it carries the payment's secret.
    if (takeBankReturn(url)) return null;
    inspect(url);
    return url.replace(/#.*/s, "");
  }

  return {
    getInitialURL() {
      const url = getLinkingURL();
      return url && take(url);
    },
    subscribe(open) {
      const subscription = addEventListener("url", ({ url }) => {
        const address = take(url);
        if (address) open(address);
      });
      return () => subscription.remove();
    },
  };
}
