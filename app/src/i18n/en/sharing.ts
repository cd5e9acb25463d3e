export const sharing = { social: "Social", scan: "Scan a code", fromAFriend: "From a friend" } as const;
