import { APP_RETURN_URL } from "@park/domain/orders/order-schema";
import { handleNextAction, handleURLCallback, initStripe } from "@stripe/stripe-react-native";
import { Platform } from "react-native";

/** On iOS, the bank's web page closes only by opening this address. On Android, Stripe's SDK closes it without one. */
export const bankReturnUrl = Platform.OS === "ios" ? APP_RETURN_URL : undefined;

export async function startStripe(publishableKey: string): Promise<void> {
  await initStripe({ publishableKey, urlScheme: APP_RETURN_URL.split(":")[0] });
}

/** Shows the bank's 3-D Secure window and resolves once it has closed. Only the server knows how it went. */
export async function authenticateWithStripe(publishableKey: string, clientSecret: string): Promise<void> {
  await startStripe(publishableKey);
  await handleNextAction(clientSecret, bankReturnUrl);
}

/** Lets Stripe close the bank's page if `url` is the way back from it, and says whether it is. */
export function takeBankReturn(url: string): boolean {
  if (!url.startsWith(APP_RETURN_URL)) return false;
  void handleURLCallback(url);
  return true;
}
