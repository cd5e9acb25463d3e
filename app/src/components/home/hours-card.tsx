import { findOpenDay, type OpeningStatus } from "@park/domain/time/opening-hours";
import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { paidTicketsAtom } from "@/atoms/ticket-atoms";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ParkImage } from "../ui/park-image";

export function HoursCard({ status }: { status: OpeningStatus }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const navigation = useNavigation();
  const { parkInfo, about } = useParkContent();
  const today = useParkNow().date;
  const hours = findOpenDay(parkInfo.openDays, today);
  const hasTicket = useAtomValue(paidTicketsAtom).some(({ visitDate }) => visitDate === today);
  // During a visit the banner picture is left out, to make room for the ticket and the day's plan.
  const banner = hasTicket && "today" in status ? undefined : about.imageUrls[0];
  const ink = { color: colors.onSecondaryContainer };

  return (
    <Card style={[styles.card, { backgroundColor: colors.secondaryContainer }]}>
      {banner && <ParkImage url={banner} style={styles.banner} />}
      <View style={styles.body}>
        <View>
          <Text variant="headlineSmall" role="heading" aria-level={2} style={ink}>
            {t(`home.hours.${status.state}`)}
          </Text>
          {hours && (
            <Text variant="bodyLarge" style={ink}>
              {t("home.hoursToday", { hours: format.timeRange(hours.openTime, hours.closeTime) })}
            </Text>
          )}
          {"next" in status && (
            <Text variant="bodyLarge" style={ink}>
              {status.next
                ? t("home.nextOpening", {
                    day: format.dayInSentence(status.next.date),
                    time: format.time(status.next.openTime),
                  })
                : t("home.noHours")}
            </Text>
          )}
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
