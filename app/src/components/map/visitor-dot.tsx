import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { MAP_INK } from "@/constants/map-pins";

export const VISITOR_DOT_SIZE = 56;

/** The blue dot, with a beam the way that the phone faces when it has a compass. */
export function VisitorDot({ heading }: { heading: number | null }) {
  const { t } = useTranslation();
  return (
    <View accessible role="img" aria-label={t("map.youAreHere")} pointerEvents="none">
      <Svg width={VISITOR_DOT_SIZE} height={VISITOR_DOT_SIZE} viewBox="-28 -28 56 56">
        {heading !== null && (
          <Path
            d="M0 0L-14-23A27 27 0 0 1 14-23Z"
            fill={MAP_INK.visitor}
            opacity={0.35}
            transform={`rotate(${heading})`}
          />
        )}
        <Circle r={8} fill={MAP_INK.visitor} stroke={MAP_INK.rim} strokeWidth={3} />
      </Svg>
    </View>
  );
}
