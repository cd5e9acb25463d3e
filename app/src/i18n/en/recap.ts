export const recap = { title: "My day" } as const;
