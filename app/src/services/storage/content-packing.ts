import type { ParkInfo } from "@park/domain/content/park-info-schema";
import { type FoldedSchedule, foldSchedule, unfoldSchedule } from "@park/domain/content/schedule-folding";
import type { ParkContent } from "@park/domain/content/sync-schema";
import { gunzipSync, gzipSync, strFromU8, strToU8 } from "fflate";

type Ground = Pick<ParkInfo, "paths" | "areas">;

interface Essentials extends Omit<ParkContent, "schedule" | "parkInfo"> {
  schedule: FoldedSchedule;
  parkInfo: Omit<ParkInfo, keyof Ground>;
}

/** Separates the two packed parts. Base64 never contains it. */
const SEPARATOR = ".";

const compress = (value: unknown) => btoa(strFromU8(gzipSync(strToU8(JSON.stringify(value)), { level: 1 }), true));
const expand = (text: string): unknown => JSON.parse(strFromU8(gunzipSync(strToU8(atob(text), true))));

/**
 * The schedule and the map's paths and areas are nine tenths of the content, so both are packed to be cheap at start.
 */
export function packContent({ schedule, parkInfo: { paths, areas, ...parkInfo }, ...rest }: ParkContent): string {
  return [
    { ...rest, parkInfo, schedule: foldSchedule(schedule) },
    { paths, areas },
  ]
    .map(compress)
    .join(SEPARATOR);
}

/** Trusts `packed` to be exactly what `packContent` gave: that content passed its schema once, as it arrived. */
export function unpackContent(packed: string): ParkContent {
  const [essentials = "", packedGround = ""] = packed.split(SEPARATOR);
  const { schedule, parkInfo, ...rest } = expand(essentials) as Essentials;
  let ground: Ground | undefined;
  const readGround = () => (ground ??= expand(packedGround) as Ground);

  return {
    ...rest,
    schedule: unfoldSchedule(schedule),
    // `defineProperties` keeps the getters lazy. Babel may compile a spread into a copy that calls them.
    parkInfo: Object.defineProperties(parkInfo as ParkInfo, {
      paths: { enumerable: true, get: () => readGround().paths },
      areas: { enumerable: true, get: () => readGround().areas },
    }),
  };
}
