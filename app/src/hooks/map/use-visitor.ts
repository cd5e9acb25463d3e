import { isOutsidePark, type Fix } from "@park/domain/geo/whereabouts";
import { findRoute } from "@park/domain/paths/find-route";
import { findMainEntrance } from "@park/domain/paths/places";
import { useTranslation } from "react-i18next";
import { openAppSettings } from "@/services/links/external-links";
import { useParkContent } from "../content/use-content";
import { useSnackbar } from "../ui/use-feedback";
import { usePositionWatch } from "./use-position-watch";
import { useWalkingNetwork } from "./use-walking-network";

export interface Visitor {
  fix: Fix | null;
  /** The fix, when walks can start from it: in the park, or on a path that leads in, as from a parking lot. */
  nearbyFix: Fix | null;
  isOutside: boolean;
  isLocating: boolean;
  /** For a tap on "My location". Says why when no fix comes. */
  locate: () => Promise<void>;
}

export function useVisitor(): Visitor {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { parkInfo, mapPoints } = useParkContent();
  const getNetwork = useWalkingNetwork();
  const { fix, isLocating, requestFix } = usePositionWatch();

  const entrance = findMainEntrance(mapPoints);
  const isOutside = fix !== null && isOutsidePark(fix, parkInfo);
  const canWalkIn = isOutside && entrance && findRoute(getNetwork(), fix, entrance);

  async function locate() {
    if (fix || isLocating) return;
    const { status } = await requestFix();
    const settings = openAppSettings && { label: t("common.openSettings"), onPress: openAppSettings };
    if (status !== "found") showSnackbar(t(`map.location.${status}`), settings);
  }

  return { fix, nearbyFix: !isOutside || canWalkIn ? fix : null, isOutside, isLocating, locate };
}
