import type { MapCategory } from "@park/domain/content/content-schema";
import { type Dispatch, memo } from "react";
import { useTranslation } from "react-i18next";
import { useTheme } from "react-native-paper";
import { PIN_STYLES } from "@/constants/map-pins";
import { useParkContent } from "@/hooks/content/use-content";
import type { MapAction } from "@/hooks/map/map-state";
import { Chip, ChipRow } from "../ui/chip";

/** The most wanted come first, as only about three fit on a phone. */
const CATEGORIES: MapCategory[] = ["animal", "restroom", "food", "show", "attraction", "firstaid", "exit", "parking"];

export function FilterChips({ filters, dispatch }: { filters: MapCategory[]; dispatch: Dispatch<MapAction> }) {
  const present = new Set([...useParkContent().mapPoints.map(({ category }) => category), ...filters]);

  return (
    <ChipRow>
      {CATEGORIES.filter((category) => present.has(category)).map((category) => (
        <FilterChip key={category} category={category} selected={filters.includes(category)} dispatch={dispatch} />
      ))}
    </ChipRow>
  );
}

interface ChipProps {
  category: MapCategory;
  selected: boolean;
  dispatch: Dispatch<MapAction>;
}

const FilterChip = memo(function FilterChip({ category, selected, dispatch }: ChipProps) {
  const { t } = useTranslation();
  const { dark } = useTheme();

  return (
    <Chip
      label={t(`map.filter.${category}`)}
      icon={PIN_STYLES[category].icon}
      iconColor={dark ? undefined : PIN_STYLES[category].color}
      selected={selected}
      onPress={() => dispatch({ type: "toggleFilter", category })}
    />
  );
});
