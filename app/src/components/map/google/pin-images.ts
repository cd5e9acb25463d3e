import type { PinKind } from "@park/domain/map/pin-layout";
import animal from "@/assets/map-pins/animal.png";
import attraction from "@/assets/map-pins/attraction.png";
import car from "@/assets/map-pins/car.png";
import dropped from "@/assets/map-pins/dropped.png";
import exit from "@/assets/map-pins/exit.png";
import firstaid from "@/assets/map-pins/firstaid.png";
import food from "@/assets/map-pins/food.png";
import meeting from "@/assets/map-pins/meeting.png";
import parking from "@/assets/map-pins/parking.png";
import restroom from "@/assets/map-pins/restroom.png";
import show from "@/assets/map-pins/show.png";
import stop from "@/assets/map-pins/stop.png";

/** Drawn from `PIN_STYLES` by tools/map-pins. */
export const PIN_IMAGES: Record<PinKind, number> = {
  animal,
  attraction,
  car,
  dropped,
  exit,
  firstaid,
  food,
  meeting,
  parking,
  restroom,
  show,
  stop,
};
