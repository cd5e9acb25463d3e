export const parking = { title: "Parking" } as const;
