export const payments = {
  cardNumber: "Card number",
  testMode: "Test mode",
  testCards: "Nothing is charged. 4242 4242 4242 4242 pays, and the word “decline” is declined.",
  fillTestCard: "Use the test card",
  notATestCard: "Enter the test card shown below",
  updateNeeded: "The park has changed how it takes payments. Update the app to buy tickets.",
  stripe: {
    label: "Card details",
    loading: "Loading the card form",
    loadFailed: "The card form did not load. Check your connection.",
    privacy: "Your card goes straight to Stripe. The park never sees its number.",
    incomplete: "Enter the card's number, expiration date, security code and ZIP code.",
    notSent: "The card could not be checked, and nothing was charged. Try again.",
  },
} as const;
