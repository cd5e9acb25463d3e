import { type OpeningStatus, openingStatus } from "@park/domain/time/opening-hours";
import type { ParkDate } from "@park/domain/time/time-schema";
import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/use-colors";
import { useParkNow } from "@/hooks/use-park-now";
import { t } from "@/i18n/i18n";
import { formatDay } from "@/utils/format-date";
import { formatTimeRange } from "@/utils/format-time";
import { Button } from "../button";
import { Card } from "../card";
import { ParkImage } from "../park-image";

function describeHours(status: OpeningStatus, today: ParkDate): string {
  if ("today" in status)
    return t("home.hoursToday", { hours: formatTimeRange(status.today.openTime, status.today.closeTime) });
  if (!status.next) return t("home.noHours");
  return t("home.nextOpening", { day: formatDay(status.next.date, today), time: status.next.openTime });
}

export function HoursCard() {
  const colors = useColors();
  const navigation = useNavigation();
  const { parkInfo, about } = useParkContent();
  const now = useParkNow();
  const status = openingStatus(parkInfo.openDays, now);
  const ink = { color: colors.onSecondaryContainer };

  return (
    <Card style={[styles.card, { backgroundColor: colors.secondaryContainer }]}>
      {about.imageUrls[0] && <ParkImage url={about.imageUrls[0]} style={styles.banner} />}
      <View style={styles.body}>
        <View>
          <Text variant="headlineSmall" style={ink}>
            {t(`home.hours.${status.state}`)}
          </Text>
          <Text variant="bodyLarge" style={ink}>
            {describeHours(status, now.date)}
          </Text>
        </View>
        <Button icon="ticket-outline" label={t("home.buyTickets")} onPress={() => navigation.navigate("Tickets")} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  banner: { aspectRatio: 2, borderRadius: 0 },
  body: { padding: GAP.large, gap: GAP.medium },
});
