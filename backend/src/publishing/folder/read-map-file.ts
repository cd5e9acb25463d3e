import type { MapPoint } from "@park/domain/content/content-schema";
import { findNodeAtLocation, parse, parseTree, type Node, type ParseError } from "jsonc-parser";
import type { ReportAt } from "../map/map-features";
import { readParkMap, type ParkMap } from "../map/read-park-map";
import { reference, type KnownIds } from "./cells";
import { warnAboutMap } from "./map-warnings";
import type { ParkFolder } from "./park-folder";
import type { Pictures } from "./pictures";
import { createLineFinder } from "./problems";

const FILE = "map.geojson";

export async function readMapFile(folder: ParkFolder, pictures: Pictures): Promise<KnownIds & { map?: ParkMap }> {
  const { problems } = folder;
  const unreadable = { file: FILE, ids: undefined };
  const json = await folder.readText(FILE);
  if (json === undefined) return unreadable;

  const syntaxErrors: ParseError[] = [];
  const geojson: unknown = await folder.orReport(FILE, () => parse(json, syntaxErrors, { allowTrailingComma: true }));
  if (syntaxErrors[0]) {
    const line = createLineFinder(json)(syntaxErrors[0].offset);
    problems.add(
      { file: FILE, line },
      "is not valid JSON. Look for a missing comma, quote or bracket, or export it again.",
    );
    return unreadable;
  }
  if (geojson === undefined) return unreadable;

  const report = reportIn(json, folder);
  const countBefore = problems.count;
  const map = readParkMap(geojson, report);
  if (map.boundary.length === 0) {
    if (problems.count === countBefore) report([], "has no boundary, paths or places. Add an area tagged tourism=zoo.");
    return unreadable;
  }

  warnAboutMap(map, FILE, problems);

  const known = { file: FILE, ids: new Set(map.places.map((place) => place.id)) };
  const placeId = reference(known).optional();
  const reachedDirectly = new Set(map.places.filter((place) => !place.seenFrom).map((place) => place.id));

  async function completePlace(place: MapPoint): Promise<MapPoint> {
    const feature = map.placeFeatures.get(place.id);
    if (!feature) return place;
    const reportTag = (tag: string, message: string) => report(["features", feature.index, "properties", tag], message);

    const [unknownId] = placeId.safeParse(place.seenFrom).error?.issues ?? [];
    if (unknownId) reportTag("seenFrom", unknownId.message);
    else if (place.seenFrom && !reachedDirectly.has(place.seenFrom)) {
      reportTag("seenFrom", "is itself seen from a place. Name the place that visitors walk to.");
    }

    // In OpenStreetMap, `image` is an address on the web or on Wikimedia Commons.
    const { image } = feature.tags;
    if (!image || /^\w+:/.test(image)) return place;
    const { data: imageUrl, error } = await pictures.photo.safeParseAsync(image);
    for (const { message } of error?.issues ?? []) reportTag("image", message);
    return { ...place, imageUrl };
  }

  return { ...known, map: { ...map, places: await Promise.all(map.places.map(completePlace)) } };
}

function reportIn(json: string, { problems }: ParkFolder): ReportAt {
  let positions: { tree: Node | undefined; lineAt(offset: number): number } | undefined;
  return (path, message) => {
    // Positions cost a second parse, which a map without problems never pays for.
    const { tree, lineAt } = (positions ??= { tree: parseTree(json), lineAt: createLineFinder(json) });
    const steps = path.filter((key) => typeof key !== "symbol");
    const node = tree && steps.length > 0 ? findNodeAtLocation(tree, steps) : undefined;
    const [, index] = steps;
    const column =
      typeof index === "number"
        ? `feature ${index + 1} ${steps.findLast((key) => typeof key === "string")}`
        : undefined;
    const value = node?.value === undefined ? undefined : String(node.value);
    problems.add({ file: FILE, line: node && lineAt(node.offset), column, value }, message);
  };
}
