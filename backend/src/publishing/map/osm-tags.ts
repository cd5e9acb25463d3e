import { mapCategorySchema, type MapCategory } from "@park/domain/content/content-schema";
import type { ParkArea, ParkPath } from "@park/domain/content/park-info-schema";

export type Tags = Partial<Record<string, string>>;

/** What a tag means. Without values, any value but "no" counts. The first rule that fits wins. */
type Rule<Meaning> = [meaning: Meaning, key: string, values?: string[]];

const CATEGORY_RULES: Rule<MapCategory>[] = [
  ["animal", "attraction", ["animal"]],
  ["animal", "zoo", ["enclosure", "aviary", "terrarium"]],
  ["restroom", "amenity", ["toilets"]],
  ["food", "amenity", ["restaurant", "cafe", "fast_food", "food_court", "ice_cream", "biergarten"]],
  ["parking", "amenity", ["parking"]],
  ["show", "amenity", ["theatre"]],
  ["firstaid", "amenity", ["first_aid"]],
  ["firstaid", "emergency", ["first_aid_kit", "first_aid"]],
  ["firstaid", "healthcare", ["first_aid"]],
  ["exit", "entrance", ["main", "secondary", "yes", "entrance", "exit"]],
  ["attraction", "attraction"],
  ["attraction", "tourism", ["attraction", "aquarium", "museum"]],
  ["attraction", "zoo", ["petting_zoo"]],
];

const AREA_RULES: Rule<ParkArea["kind"]>[] = [
  ["zone", "zone", ["yes"]],
  ["building", "building"],
  ["water", "natural", ["water"]],
  ["enclosure", "attraction", ["animal"]],
  ["enclosure", "zoo", ["enclosure", "aviary"]],
  ["enclosure", "category", ["animal"]],
  ["parking", "amenity", ["parking"]],
  ["playground", "leisure", ["playground"]],
  ["plaza", "highway", ["pedestrian"]],
  ["water", "landuse", ["basin", "reservoir"]],
  ["water", "waterway", ["riverbank"]],
  ["woods", "natural", ["wood", "scrub"]],
  ["woods", "landuse", ["forest"]],
  ["sand", "natural", ["sand", "beach"]],
  ["grass", "natural", ["grassland"]],
  ["grass", "landuse", ["grass", "meadow", "flowerbed"]],
  ["grass", "leisure", ["garden"]],
];

const PATH_RULES: Rule<ParkPath["kind"]>[] = [
  ["steps", "highway", ["steps"]],
  ["path", "highway", ["footway", "path", "pedestrian"]],
  ["road", "highway", ["service", "track", "road", "cycleway", "living_street", "residential", "unclassified"]],
  ["road", "highway", ["tertiary", "secondary", "primary", "trunk"]],
];

function firstMeaning<Meaning>(rules: Rule<Meaning>[], tags: Tags): Meaning | undefined {
  return rules.find(([, key, values]) => {
    const value = tags[key];
    return value !== undefined && (values ? values.includes(value) : value !== "no");
  })?.[0];
}

export const nameOf = (tags: Tags) => tags["name:en"] ?? tags.name;

/** As in OpenStreetMap, `foot` is the more exact tag and overrules `access`. */
export const isClosedToVisitors = (tags: Tags) => ["no", "private"].includes(tags.foot ?? tags.access ?? "yes");

export const areaKindOf = (tags: Tags) => firstMeaning(AREA_RULES, tags);

export function categoryOf(tags: Tags): MapCategory | undefined {
  if (tags.category) return mapCategorySchema.safeParse(tags.category.toLowerCase()).data;
  return tags.tourism === "zoo" ? undefined : firstMeaning(CATEGORY_RULES, tags);
}

export function pathTraitsOf(tags: Tags): Omit<ParkPath, "points"> | undefined {
  const kind = firstMeaning(PATH_RULES, tags);
  if (!kind) return undefined;
  const name = nameOf(tags);
  return {
    kind: kind === "road" && tags.safari === "yes" ? "safari" : kind,
    walkable: kind !== "road" && !isClosedToVisitors(tags),
    stepFree: kind !== "steps" && tags.wheelchair !== "no",
    ...(name && { name }),
  };
}
