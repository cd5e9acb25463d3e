export const animals = { title: "Animals" } as const;
