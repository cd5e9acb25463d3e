import { useTranslation } from "react-i18next";
import type { Visitor } from "@/hooks/map/use-visitor";
import { MapButton } from "./map-button";

interface Props {
  visitor: Visitor;
  isFollowing: boolean;
  onFollow: () => void;
}

export function LocateButton({ visitor: { fix, nearbyFix, isLocating, locate }, isFollowing, onFollow }: Props) {
  const { t } = useTranslation();
  const restingIcon = fix ? "crosshairs-gps" : "crosshairs";

  return (
    <MapButton
      icon={isLocating ? "dots-horizontal" : restingIcon}
      label={t("map.myLocation")}
      size={52}
      aria-busy={isLocating}
      isOn={isFollowing && nearbyFix !== null}
      onPress={() => {
        onFollow();
        void locate();
      }}
    />
  );
}
