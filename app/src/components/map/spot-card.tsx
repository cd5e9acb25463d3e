import { measureBeeline } from "@park/domain/geo/whereabouts";
import { findRoute } from "@park/domain/paths/find-route";
import { findWalkTarget } from "@park/domain/paths/places";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { usePlaceFacts } from "@/hooks/map/use-place-facts";
import type { Spot } from "@/hooks/map/use-spots";
import { isSpot } from "@/hooks/map/use-walk";
import { useWalkingNetwork } from "@/hooks/map/use-walking-network";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { formatBeeline, formatWalk } from "@/utils/format-walk";
import { ActionStrip, StripAction } from "../ui/action-strip";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";
import { WantToSeeAction } from "../planner/want-to-see-action";
import { MutedText } from "../ui/muted-text";
import { MeetHereAction } from "../sharing/meet-here-action";
import type { FindingProps } from "./finding-props";
import { SheetHeader } from "./sheet-header";
import { SpotPicture } from "./spot-picture";

const SIGHTS: Spot["kind"][] = ["animal", "attraction", "show"];

export function SpotCard({
  spot,
  spots,
  origin,
  isWalking,
  dispatch,
}: FindingProps & { spot: Spot; isWalking: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const getNetwork = useWalkingNetwork();
  const isLarge = useLargeText();
  const { next, subject } = usePlaceFacts(spot.place);
  const target = findWalkTarget(spot, spots);

  function describeWalk(): string {
    if (!origin || (isSpot(origin) && origin.id === target.id)) return t(`map.kind.${spot.kind}`);
    const route = findRoute(getNetwork(), origin, target);
    const walk = route ? formatWalk(route.meters, format) : formatBeeline(measureBeeline(origin, target), format);
    return isSpot(origin) ? t("map.sheet.fromPlace", { walk, name: origin.name }) : t("map.sheet.fromYou", { walk });
  }

  const description = spot.description !== "" && (
    <Text variant="bodyMedium" numberOfLines={subject && !isLarge ? 3 : undefined}>
      {spot.description}
    </Text>
  );

  return (
    <>
      <SheetHeader
        title={spot.name}
        leading={<SpotPicture spot={spot} size={72} />}
        closeLabel={t("common.close")}
        onClose={() => dispatch({ type: "back" })}
      >
        <MutedText>{describeWalk()}</MutedText>
        {target !== spot && <MutedText>{t("map.sheet.seenFrom", { name: target.name })}</MutedText>}
        {next && (
          <Text variant="labelMedium" style={{ color: colors.tertiary }}>
            {t(next.hasBegun ? "map.sheet.now" : "map.sheet.next", {
              title: next.title,
              start: format.time(next.start),
              end: format.time(next.end),
            })}
          </Text>
        )}
      </SheetHeader>
      {!isLarge && description}
      <Columns>
        {subject && (
          <Button
            kind="tonal"
            label={t("map.sheet.details")}
            onPress={() => navigation.navigate(subject.screen, { id: subject.id })}
          />
        )}
        <Button
          icon="walk"
          label={t("map.sheet.walkThere")}
          onPress={() => dispatch({ type: "walkTo", id: spot.id })}
        />
      </Columns>
      {/* In large text it would push the buttons out of sight. */}
      {isLarge && description}
      <ActionStrip flush>
        {SIGHTS.includes(spot.kind) && <WantToSeeAction kind={subject?.kind ?? "place"} id={subject?.id ?? spot.id} />}
        {spot.kind !== "meeting" && (
          <MeetHereAction position={{ lat: target.lat, lng: target.lng }} mapPointId={target.place?.id} />
        )}
        {isWalking && (
          <StripAction
            icon="ray-start-arrow"
            label={t("map.sheet.startHere")}
            onPress={() => dispatch({ type: "startFrom", id: spot.id })}
          />
        )}
      </ActionStrip>
    </>
  );
}
