import { animals } from "./en/animals";
import { booth } from "./en/booth";
import { common } from "./en/common";
import { events } from "./en/events";
import { guide } from "./en/guide";
import { home } from "./en/home";
import { map } from "./en/map";
import { more } from "./en/more";
import { parking } from "./en/parking";
import { payments } from "./en/payments";
import { planner } from "./en/planner";
import { policies } from "./en/policies";
import { recap } from "./en/recap";
import { schedule } from "./en/schedule";
import { sharing } from "./en/sharing";
import { sights } from "./en/sights";
import { subscriptions } from "./en/subscriptions";
import { tickets } from "./en/tickets";

export const en = {
  animals,
  booth,
  common,
  events,
  guide,
  home,
  map,
  more,
  parking,
  payments,
  planner,
  policies,
  recap,
  schedule,
  sharing,
  sights,
  subscriptions,
  tickets,
};
