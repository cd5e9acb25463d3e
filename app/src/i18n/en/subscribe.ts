export const subscribe = { title: "Subscribe" } as const;
