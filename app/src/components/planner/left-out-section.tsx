import type { Itinerary, Stop } from "@park/domain/planner/itinerary-schema";
import type { ParkDate } from "@park/domain/time/time-schema";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useStopActions } from "@/hooks/planner/use-stop-actions";
import { omissionReason, omissionTitle, stopTitle } from "@/utils/planner-text";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { Section } from "../ui/section";

export function LeftOutSection({ itinerary: { date, options, earlier, stops, leftOut } }: { itinerary: Itinerary }) {
  const { t } = useTranslation();
  const skipped = [...earlier, ...stops].filter(({ status }) => status === "skipped");
  if (leftOut.length + skipped.length === 0) return null;

  return (
    <Section title={t("planner.timeline.leftOut")}>
      <Card>
        {leftOut.map((omission) => (
          <Row
            key={omission.want.id}
            title={omissionTitle(omission)}
            reason={omissionReason(omission, options.stepFree)}
          />
        ))}
        {skipped.map((stop) => (
          <SkippedRow key={stop.id} date={date} stop={stop} />
        ))}
      </Card>
    </Section>
  );
}

function SkippedRow({ date, stop }: { date: ParkDate; stop: Stop }) {
  const { t } = useTranslation();
  const { setStatus } = useStopActions(date, stop);
  return (
    <Row title={stopTitle(stop)} reason={t("planner.timeline.skipped")}>
      <Button kind="text" label={t("planner.timeline.putBack")} onPress={() => setStatus("pending")} />
    </Row>
  );
}

function Row({ title, reason, children }: PropsWithChildren<{ title: string; reason: string }>) {
  return (
    <View style={styles.row}>
      <View accessible style={styles.words}>
        <Text variant="titleSmall">{title}</Text>
        <MutedText>{reason}</MutedText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: GAP.small },
  words: { flex: 1 },
});
