const rateLimited = "Too many requests have come from this network. Wait a minute, then try again.";

export const subscriptions = {
  title: "Subscribe",
  pitch: "Hear first about special offers and animal news",
  email: "E-mail",
  firstName: "First name (optional)",
  consent: "I agree to get news and offers",
  consentHint: "They come by e-mail. You can unsubscribe at any time.",
  submit: "Subscribe",
  unconfirmed: "We could not confirm your subscription. It is safe to try again.",
  rateLimited,
  subscribed: "You're subscribed",
  alreadySubscribed: "You're already on the list",
  sentTo: "News and offers will go to {{email}}.",
  another: "Use another address",
  leaveTitle: "Stop the e-mails",
  leave: "Unsubscribe",
  leaveQuestion: "Unsubscribe?",
  leaveHint: "We will take {{email}} off our list. You can sign up again at any time.",
  leaveConfirm: "Yes, unsubscribe",
  leaveByLink: "To unsubscribe {{email}}, use the link in any of our e-mails.",
  left: {
    unsubscribed: "{{email}} is off our list.",
    already_ended: "This phone's sign-up for {{email}} has ended. If e-mails keep coming, use the link in one of them.",
    unconfirmed: "We could not confirm that {{email}} is off our list. It is safe to try again.",
    rateLimited,
  },
} as const;
