import { handleURLCallback } from "@stripe/stripe-react-native";
import * as Linking from "expo-linking";
import { watchIncomingLinks } from "../incoming-links";

jest.mock("expo-linking", () => ({
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

const LINK = "https://park.example/shared#v1.body.checksum";

it("reads the fragment of the link that started the app, and clears it", () => {
  const inspect = jest.fn();
  Linking.getLinkingURL.mockReturnValue(LINK);

  expect(watchIncomingLinks(inspect).getInitialURL()).toBe("https://park.example/shared");
  expect(inspect).toHaveBeenCalledWith(LINK);
  expect(Linking.clearInitialURL).toHaveBeenCalled();
});

it("does the same for a link that arrives while the app is open", () => {
  const [inspect, open] = [jest.fn(), jest.fn()];
  Linking.addEventListener.mockImplementation((_event, listener) => listener({ url: LINK }));

  watchIncomingLinks(inspect).subscribe(open);

  expect(inspect).toHaveBeenCalledWith(LINK);
  expect(open).toHaveBeenCalledWith("https://park.example/shared");
});

it("hands the way back from the bank to Stripe alone, whether the app is open or was closed meanwhile", () => {
  const url = "wildlifepark://safepay?payment_intent=pi_1&payment_intent_client_secret=pi_1_secret_2";
  const [inspect, open] = [jest.fn(), jest.fn()];
  Linking.getLinkingURL.mockReturnValue(url);
  Linking.addEventListener.mockImplementation((_event, listener) => listener({ url }));

  const links = watchIncomingLinks(inspect);
  expect(links.getInitialURL()).toBeNull();
  links.subscribe(open);

  expect(handleURLCallback.mock.calls).toEqual([[url], [url]]);
  expect(inspect).not.toHaveBeenCalled();
  expect(open).not.toHaveBeenCalled();
});
