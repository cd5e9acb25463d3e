export const policies = {
  privacy: "Privacy policy",
  terms: "Terms",
} as const;
