import { createPaymentMethod, initStripe } from "@stripe/stripe-react-native";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createInstance } from "i18next";
import { createRef } from "react";
import { I18nextProvider } from "react-i18next";
import { common } from "@/i18n/en/common";
import { payments } from "@/i18n/en/payments";
import { StripePaymentForm } from "../stripe-payment-form";

const { stripe } = payments;
const BUYER = { name: "Ada Lovelace", email: "ada@example.org" };

function showForm() {
  const ref = createRef();
  const i18n = createInstance();
  void i18n.init({ lng: "en", resources: { en: { translation: { common, payments } } } });
  render(
    <I18nextProvider i18n={i18n}>
      <QueryClientProvider client={new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } })}>
        <StripePaymentForm ref={ref} publishableKey="pk_test_park" />
      </QueryClientProvider>
    </I18nextProvider>,
  );
  return { createToken: () => act(() => ref.current.createToken(BUYER)) };
}

const findField = () => screen.findByLabelText(stripe.label, {}, { timeout: 10_000 });
const typeCard = async () => fireEvent(await findField(), "cardChange", { complete: true });

beforeEach(() => jest.clearAllMocks());

it("asks for a whole card, and then trades it for a token", async () => {
  const form = showForm();
  await findField();
  expect(initStripe).toHaveBeenCalledWith({ publishableKey: "pk_test_park", urlScheme: "wildlifepark" });
  expect(await form.createToken()).toBeUndefined();
  expect(screen.getByText(stripe.incomplete)).toBeTruthy();

  await typeCard();
  expect(screen.queryByText(stripe.incomplete)).toBeNull();
  expect(await form.createToken()).toBe("pm_card_visa");
  expect(createPaymentMethod.mock.calls).toEqual([
    [{ paymentMethodType: "Card", paymentMethodData: { billingDetails: { name: BUYER.name } } }],
  ]);
});

it.each([
  [{ type: "card_error", message: "Your card number is incorrect." }, "Your card number is incorrect."],
  [{ type: "invalid_request_error", message: "Invalid API Key provided" }, stripe.notSent],
])("tells the buyer only what is meant for them about %j", async (error, shown) => {
  createPaymentMethod.mockResolvedValueOnce({ error });
  const form = showForm();
  await typeCard();
  expect(await form.createToken()).toBeUndefined();
  expect(screen.getByText(shown)).toBeTruthy();
});

it("offers another try when Stripe does not start, and gives its field only hex colors", async () => {
  initStripe.mockRejectedValueOnce(new Error("no"));
  showForm();
  fireEvent.press(await screen.findByText(common.retry, {}, { timeout: 10_000 }));
  const colors = Object.entries((await findField()).props.cardStyle).filter(([name]) => name.endsWith("Color"));
  expect(colors.map(([, color]) => color)).toEqual(Array(5).fill(expect.stringMatching(/^#[\da-f]{6}$/)));
});

it("names a country whose postcodes have letters, since a US phone's default has none", async () => {
  showForm();
  expect((await findField()).props.countryCode).toBe("CA");
});
