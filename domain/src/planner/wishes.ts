import { findById } from "../content/content-lookup";
import type { DayChoices } from "./day-request";
import type { Want, Wish } from "./itinerary-schema";

interface WishSubject {
  name: string;
  imageUrl?: string;
  placeIds: string[];
}

export const wishKey = ({ kind, id }: Wish) => `${kind}:${id}`;

/** What a wish refers to, unless the park has since withdrawn it. */
export function findWishSubject(park: DayChoices["park"], wish: Wish): WishSubject | undefined {
  switch (wish.kind) {
    case "species": {
      const species = findById(park.species, wish.id);
      return species && { name: species.commonName, imageUrl: species.imageUrls[0], placeIds: species.mapPointIds };
    }
    case "attraction": {
      const attraction = findById(park.attractions, wish.id);
      return attraction && { name: attraction.name, imageUrl: attraction.imageUrl, placeIds: [attraction.mapPointId] };
    }
    case "show": {
      const show = findById(park.shows, wish.id);
      return show && { name: show.title, imageUrl: show.imageUrl, placeIds: [show.mapPointId] };
    }
    case "place": {
      const place = findById(park.mapPoints, wish.id);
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
