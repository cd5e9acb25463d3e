import { createSearchMatcher, foldForSearch } from "../text/search-text";
import type { Species, SpeciesGroup } from "./content-schema";

type Searchable = Pick<Species, "commonName" | "group">;

/**
 * Normalizes and sorts the names once, so that a keystroke only compares strings. Results are in alphabetical order.
 */
export function createSpeciesSearch<Row extends Searchable>(species: readonly Row[]) {
  const index = species
    .map((row) => ({ row, name: foldForSearch(row.commonName) }))
    .sort((a, b) => (a.name < b.name ? -1 : 1));

  return (query: string, group?: SpeciesGroup): Row[] => {
    const matches = createSearchMatcher(query);
    return index.filter(({ row, name }) => (!group || row.group === group) && matches(name)).map(({ row }) => row);
  };
}
