import type { DayChoices } from "./day-request";
import type { Want, Wish } from "./itinerary-schema";

export interface WishSubject {
  name: string;
  imageUrl?: string;
  placeIds: string[];
}

export const wishKey = ({ kind, id }: Wish) => `${kind}:${id}`;

/** What a wish refers to, unless the park has since withdrawn it. */
export function findWishSubject(park: DayChoices["park"], wish: Wish): WishSubject | undefined {
  const isWished = ({ id }: { id: string }) => id === wish.id;
  switch (wish.kind) {
    case "species": {
      const species = park.species.find(isWished);
      return species && { name: species.commonName, imageUrl: species.imageUrls[0], placeIds: species.mapPointIds };
    }
    case "attraction": {
      const attraction = park.attractions.find(isWished);
      return attraction && { name: attraction.name, imageUrl: attraction.imageUrl, placeIds: [attraction.mapPointId] };
    }
    case "show": {
      const show = park.shows.find(isWished);
      return show && { name: show.title, imageUrl: show.imageUrl, placeIds: [show.mapPointId] };
    }
    case "place": {
      const place = park.mapPoints.find(isWished);
      return place && { name: place.name, imageUrl: place.imageUrl, placeIds: [place.id] };
    }
  }
}

/** In a fixed order, so that the plan does not depend on which was tapped first. */
export function resolveWishes({ park, wishes }: DayChoices): (Wish & { want: Want; placeIds: string[] })[] {
  return wishes
    .flatMap((wish) => {
      const subject = findWishSubject(park, wish);
      if (!subject) return [];
      const want: Want = { id: wishKey(wish), kind: "wish", name: subject.name };
      return { ...wish, want, placeIds: subject.placeIds };
    })
    .sort((a, b) => byId(a.want, b.want));
}

export function byId(a: { id: string }, b: { id: string }): number {
  return Number(a.id > b.id) - Number(a.id < b.id);
}
