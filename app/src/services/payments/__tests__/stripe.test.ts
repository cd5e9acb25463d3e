import { handleNextAction, initStripe } from "@stripe/stripe-react-native";
import { Platform } from "react-native";
import { apiClient } from "@/api/api-client";
import { postOrder } from "@/api/orders-api";
import { authenticateWithStripe } from "../stripe";

const RETURN_URL = Platform.select({ ios: "wildlifepark://safepay", android: undefined });

it("starts Stripe before it opens the bank's window, as it must after a relaunch", async () => {
  await authenticateWithStripe("pk_test_park", "pi_1_secret_2");
  expect(handleNextAction).toHaveBeenCalledWith("pi_1_secret_2", RETURN_URL);
  expect(initStripe.mock.invocationCallOrder[0]).toBeLessThan(handleNextAction.mock.invocationCallOrder[0]);
});

it("tells the server the same way back from the bank as it tells Stripe", async () => {
  const post = jest.spyOn(apiClient, "post").mockRejectedValue(new Error("offline"));
  await expect(postOrder({ paymentToken: "pm_1" })).rejects.toThrow("offline");
  expect(post).toHaveBeenCalledWith("/orders", { paymentToken: "pm_1", returnUrl: RETURN_URL });
});
