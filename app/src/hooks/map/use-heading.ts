import { useEffect, useState } from "react";
import { watchHeading } from "@/services/location/location";

/** A compass trembles many times a second; steps of this size are all that the eye needs. */
const STEP_DEGREES = 5;

/** Where the phone faces, clockwise from north, or null without a compass. The compass runs while mounted. */
export function useHeading(): number | null {
  const [heading, setHeading] = useState<number | null>(null);
  useEffect(() => watchHeading((degrees) => setHeading(Math.round(degrees / STEP_DEGREES) * STEP_DEGREES)), []);
  return heading;
}
