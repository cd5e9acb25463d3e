export const sights = { shows: "Shows", attractions: "Attractions" } as const;
