import { measureBeeline } from "@park/domain/geo/whereabouts";
import { hasArrived, summarizeRoute } from "@park/domain/paths/follow-route";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { stepFreeAtom } from "@/atoms/map-atoms";
import { GAP, TOUCH_SIZE } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { isSpot, type Walk } from "@/hooks/map/use-walk";
import { useWalkingNetwork } from "@/hooks/map/use-walking-network";
import { useColors } from "@/hooks/ui/use-colors";
import { useReportedSave } from "@/hooks/ui/use-feedback";
import { useFormat } from "@/hooks/ui/use-format";
import { formatBeeline, formatWalk, formatWalkTime } from "@/utils/format-walk";
import { Chip } from "../ui/chip";
import { Icon } from "../ui/icon";
import { LiveText } from "../ui/live-text";
import { MutedText } from "../ui/muted-text";
import { Tappable } from "../ui/tappable";
import { DirectionArrow } from "./direction-arrow";
import type { FindingProps } from "./finding-props";
import { SheetHeader } from "./sheet-header";
import { SpotPicture } from "./spot-picture";

const MOST_LANDMARKS = 3;

export function WalkCard({ walk, dispatch }: Pick<FindingProps, "dispatch"> & { walk: Walk }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const reportSave = useReportedSave();
  const [stepFree = false, setStepFree] = useAtom(stepFreeAtom);
  const { from, destination, target, route } = walk;
  const beeline = measureBeeline(from, target);
  const isThere = route !== null && !isSpot(from) && hasArrived(route);
  const startLabel = isSpot(from) ? t("map.walk.from", { name: from.name }) : t("map.walk.fromYou");

  function headline(describe: typeof formatWalk): string {
    if (isSpot(from) && from.id === target.id) return t("map.walk.startsThere");
    if (!route) return t(stepFree ? "map.walk.noStepFreeRoute" : "map.walk.noRoute");
    return isThere ? t("map.walk.arrived") : describe(route.meters, format);
  }

  function title(): string {
    if (destination.kind === "car") return t("parking.card.back");
    return destination.kind === "meeting" ? destination.name : t("map.walk.to", { name: destination.name });
  }

  return (
    <>
      <SheetHeader
        title={title()}
        leading={
          route ? <SpotPicture spot={destination} size={52} /> : <DirectionArrow bearing={beeline.bearing} size={52} />
        }
        closeLabel={t("map.walk.end")}
        onClose={() => dispatch({ type: "back" })}
      >
        {/* The distance changes every few steps, which is too often to be told. */}
        <LiveText
          variant="titleLarge"
          spoken={headline(formatWalkTime)}
          style={{ color: route ? colors.primary : colors.error }}
        >
          {headline(formatWalk)}
        </LiveText>
      </SheetHeader>
      {!destination.place && destination.description !== "" && (
        <Text variant="titleSmall">{destination.description}</Text>
      )}
      {target !== destination && (
        <Text variant="bodyMedium">{t("map.walk.seenFrom", { name: destination.name, via: target.name })}</Text>
      )}
      {!route && <MutedText>{t("map.walk.beeline", { beeline: formatBeeline(beeline, format) })}</MutedText>}
      <WalkInWords walk={walk} />
      <View style={styles.options}>
        <Tappable
          label={startLabel}
          onPress={() => dispatch({ type: "openList", list: { purpose: "start" } })}
          style={styles.start}
        >
          <Text variant="labelLarge" style={[styles.startLabel, { color: colors.primary }]}>
            {startLabel}
          </Text>
          <Icon name="chevron-down" color={colors.primary} />
        </Tappable>
        <Chip
          icon="wheelchair-accessibility"
          label={t("map.walk.stepFree")}
          selected={stepFree}
          onPress={() => void reportSave(setStepFree(!stepFree))}
        />
      </View>
    </>
  );
}

function WalkInWords({ walk: { route, from, target } }: { walk: Walk }) {
  const { t } = useTranslation();
  const { mapPoints } = useParkContent();
  const getNetwork = useWalkingNetwork();
  const summary =
    route &&
    !hasArrived(route) &&
    !(isSpot(from) && from.id === target.id) &&
    summarizeRoute(getNetwork(), route, mapPoints);
  if (!summary) return null;

  const ends = [target.id, isSpot(from) && from.id];
  const names = [...new Set(summary.passes.filter(({ id }) => !ends.includes(id)).map(({ name }) => name))];
  const words = { direction: t(`map.compass.${summary.setOff}`), places: names.slice(0, MOST_LANDMARKS).join(", ") };

  return (
    <MutedText>
      {t(names.length > 0 ? "map.walk.setOffPast" : "map.walk.setOff", words)}
      {!route.stepFree && ` ${t("map.walk.hasSteps")}`}
    </MutedText>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: GAP.small },
  start: { flexGrow: 1, flexShrink: 1, minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center" },
  startLabel: { flexShrink: 1 },
});
