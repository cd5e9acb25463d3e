import { handleNextAction, initStripe } from "@stripe/stripe-react-native";

export async function startStripe(publishableKey: string): Promise<void> {
  await initStripe({ publishableKey });
}

/** Shows the bank's 3-D Secure window and resolves once it has closed. Only the server knows how it went. */
export async function authenticateWithStripe(publishableKey: string, clientSecret: string): Promise<void> {
  await startStripe(publishableKey);
  await handleNextAction(clientSecret);
}
