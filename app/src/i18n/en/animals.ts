import type { ConservationStatus, SpeciesGroup } from "@park/domain/content/content-schema";

export const animals = {
  title: "Animals",
  search: "Search animals",
  all: "All",
  groups: {
    mammal: "Mammals",
    reptile: "Reptiles",
    bird: "Birds",
    other: "Other",
  } satisfies Record<SpeciesGroup, string>,
  none: "No animals are listed yet",
  matches_one: "{{count}} animal",
  matches_other: "{{count}} animals",
  noMatch: "No animals match",
  noMatchHint: "Try part of the name, or another group.",
  showAll: "Show all animals",
  habitat: "Habitat",
  diet: "Diet",
  conservation: "Conservation status",
  statuses: {
    LC: "Least concern",
    NT: "Near threatened",
    VU: "Vulnerable",
    EN: "Endangered",
    CR: "Critically endangered",
    EW: "Extinct in the wild",
    EX: "Extinct",
    DD: "Not enough data",
    NE: "Not evaluated",
  } satisfies Record<ConservationStatus, string>,
  funFacts: "Fun facts",
} as const;
