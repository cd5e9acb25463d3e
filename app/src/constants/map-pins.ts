import type { PinKind } from "@park/domain/map/pin-layout";

/** Pins keep their colors in the dark theme. White on each color has a contrast above 4.5. */
export const PIN_STYLES = {
  animal: { icon: "paw", color: "#2C6E3F" },
  show: { icon: "drama-masks", color: "#7A3E9D" },
  attraction: { icon: "ferris-wheel", color: "#B0306B" },
  food: { icon: "silverware-fork-knife", color: "#B4530A" },
  restroom: { icon: "human-male-female", color: "#0F7489" },
  firstaid: { icon: "medical-bag", color: "#C62828" },
  exit: { icon: "exit-run", color: "#4A5560" },
  parking: { icon: "parking", color: "#2A56B0" },
  car: { icon: "car", color: "#16305F" },
  meeting: { icon: "account-group", color: "#A8480F" },
  dropped: { icon: "map-marker", color: "#A8480F" },
  stop: { icon: "flag", color: "#1D5138" },
} as const satisfies Record<PinKind, { icon: string; color: string }>;

/** What is drawn over either map, in light and dark alike. */
export const MAP_INK = {
  rim: "#FFFFFF",
  selection: "#F08A24",
  count: "#171D18",
  visitor: "#1A6FE8",
  accuracy: "rgba(26, 111, 232, 0.16)",
  route: "#1A6FE8",
  itinerary: "#D9601A",
};
