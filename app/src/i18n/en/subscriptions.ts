export const subscriptions = {
  title: "Subscribe",
  pitch: "Hear first about special offers and animal news",
  email: "E-mail",
  firstName: "First name (optional)",
  consent: "I agree to get news and offers",
  consentHint: "They come by e-mail. You can unsubscribe at any time.",
  submit: "Subscribe",
  failed: "We could not confirm your subscription. Check your connection and try again.",
  subscribed: "You're subscribed",
  alreadySubscribed: "You're already on the list",
  sentTo: "News and offers will go to {{email}}.",
  another: "Use another address",
} as const;
