import { useEffect, useState } from "react";
import { watchHeading } from "@/services/location/location";

/** Compass readings jitter many times a second, so the heading changes only in steps of this size. */
const STEP_DEGREES = 5;

/** Where the phone faces, clockwise from north, or null without a compass. The compass runs while mounted. */
export function useHeading(): number | null {
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(() => watchHeading((degrees) => setHeading(Math.round(degrees / STEP_DEGREES) * STEP_DEGREES)), []);
  return heading;
}
