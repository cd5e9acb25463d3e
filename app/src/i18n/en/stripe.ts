export const stripe = {
  label: "Card details",
  loading: "Loading the card form",
  loadFailed: "The card form did not load. Check your connection.",
  privacy: "Your card goes straight to Stripe. The park never sees its number.",
  incomplete: "Enter the card's number, expiration date, security code and ZIP code.",
  notSent: "The card could not be checked, and nothing was charged. Try again.",
};
