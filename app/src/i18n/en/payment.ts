export const payment = {
  cardNumber: "Card number",
  testMode: "Test mode",
  testCards: "Nothing is charged. 4242 4242 4242 4242 pays, and the word “decline” is declined.",
  fillTestCard: "Use the test card",
  notATestCard: "Enter the test card shown below",
} as const;
