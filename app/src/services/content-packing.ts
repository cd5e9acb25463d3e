import { parkInfoSchema } from "@park/domain/content/park-info-schema";
import { foldedScheduleSchema, foldSchedule, unfoldSchedule } from "@park/domain/content/schedule-folding";
import { type ParkContent, parkContentSchema } from "@park/domain/content/sync-schema";
import { gunzipSync, gzipSync, strFromU8, strToU8 } from "fflate";

type Ground = Pick<ParkContent["parkInfo"], "paths" | "areas">;

const essentialsSchema = parkContentSchema.extend({
  schedule: foldedScheduleSchema,
  parkInfo: parkInfoSchema.omit({ paths: true, areas: true }),
});

/** No character of Base64. */
const SEPARATOR = ".";

const compress = (value: unknown) => btoa(strFromU8(gzipSync(strToU8(JSON.stringify(value)), { level: 1 }), true));
const expand = (text: string): unknown => JSON.parse(strFromU8(gunzipSync(strToU8(atob(text), true))));

/** Nine tenths of the content are the schedule and the map's ground, so a start must not have to read either in full. */
export function packContent({ schedule, parkInfo: { paths, areas, ...parkInfo }, ...rest }: ParkContent): string {
  return [
    { ...rest, parkInfo, schedule: foldSchedule(schedule) },
    { paths, areas },
  ]
    .map(compress)
    .join(SEPARATOR);
}

/** The ground is expanded when it is first read, too late to refuse it: check that `packed` is whole beforehand. */
export function unpackContent(packed: string): ParkContent {
  const [essentials = "", packedGround = ""] = packed.split(SEPARATOR);
  const { schedule, parkInfo, ...rest } = essentialsSchema.parse(expand(essentials));
  let ground: Ground | undefined;
  const readGround = () => (ground ??= expand(packedGround) as Ground);

  return {
    ...rest,
    schedule: unfoldSchedule(schedule),
    // Not a spread, which a compiler may turn into a copy that reads the getters.
    parkInfo: Object.defineProperties(parkInfo as typeof parkInfo & Ground, {
      paths: { enumerable: true, get: () => readGround().paths },
      areas: { enumerable: true, get: () => readGround().areas },
    }),
  };
}

/** Version 1 is the content in one piece. */
export function unpackVersion1(packed: string): ParkContent {
  return parkContentSchema.parse(expand(packed));
}
