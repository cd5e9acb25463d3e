import { animals } from "./en/animals";
import { booth } from "./en/booth";
import { common } from "./en/common";
import { events } from "./en/events";
import { guide } from "./en/guide";
import { home } from "./en/home";
import { itinerary } from "./en/itinerary";
import { map } from "./en/map";
import { more } from "./en/more";
import { parking } from "./en/parking";
import { payment } from "./en/payment";
import { recap } from "./en/recap";
import { schedule } from "./en/schedule";
import { sharing } from "./en/sharing";
import { sights } from "./en/sights";
import { stripe } from "./en/stripe";
import { subscribe } from "./en/subscribe";
import { tickets } from "./en/tickets";

export const en = {
  animals,
  booth,
  common,
  events,
  guide,
  home,
  itinerary,
  map,
  more,
  parking,
  payment,
  recap,
  schedule,
  sharing,
  sights,
  stripe,
  subscribe,
  tickets,
};
