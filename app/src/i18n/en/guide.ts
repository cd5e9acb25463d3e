export const guide = { title: "Visitor's guide", about: "About" } as const;
