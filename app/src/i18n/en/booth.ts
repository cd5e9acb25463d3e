export const booth = { title: "Photo Booth", myPhotos: "My booth photos" } as const;
