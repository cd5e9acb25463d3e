import type { PlacedPin } from "@park/domain/map/pin-layout";
import { useTranslation } from "react-i18next";

/** What a screen reader says for a pin. */
export function usePinDescription({ name, kind, number, others }: PlacedPin): string {
  const { t } = useTranslation();
  if (others.length > 0) return t("map.pin.cluster", { name, count: others.length });
  if (number) return t("map.pin.stop", { name, number });
  const category = t(`map.kind.${kind}`);
  return name === category ? name : t("map.pin.place", { name, category });
}
