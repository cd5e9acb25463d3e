export const itinerary = { title: "Plan my day" } as const;
