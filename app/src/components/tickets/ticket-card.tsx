import type { TicketOrder } from "@park/domain/tickets/purchase-schema";
import { findOpenDay } from "@park/domain/time/opening-hours";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { toneColors } from "@/constants/theme";
import { useContent } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/ui/use-colors";
import { useFormat } from "@/hooks/ui/use-format";
import { describeParty } from "@/utils/order-text";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { QrCode } from "../ui/qr-code";
import { OrderSummary } from "./order-summary";

const NOTCH = 20;

/** An order drawn as a paper ticket: the day, the code, and the receipt as its stub. */
export function TicketCard({ order, admits }: { order: TicketOrder; admits: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { status, visitDate, lines, orderNumber, codePayload, buyerName } = order;
  const day = findOpenDay(useContent()?.parkInfo.openDays ?? [], visitDate);
  const hours = admits && day && t("tickets.openHours", { hours: format.timeRange(day.openTime, day.closeTime) });
  const { fill, ink } = admits ? { fill: colors.primary, ink: colors.onPrimary } : toneColors(colors, "neutral");
  const notch = [styles.notch, { backgroundColor: colors.background }];

  return (
    <Card style={styles.card}>
      <View style={[styles.part, { backgroundColor: fill }]}>
        <Text variant="titleLarge" role="heading" aria-level={2} style={[styles.centered, { color: ink }]}>
          {format.date(visitDate, "full")}
        </Text>
        <Text variant="bodyMedium" style={[styles.centered, { color: ink }]}>
          {[describeParty(lines), hours].filter(Boolean).join(" · ")}
        </Text>
      </View>
      {orderNumber && (
        <>
          <View style={[styles.part, styles.code]}>
            {status === "paid" && codePayload && <QrCode value={codePayload} label={t("tickets.code")} />}
            <View>
              <MutedText variant="labelSmall" style={[styles.centered, styles.label]}>
                {t("tickets.orderNumber")}
              </MutedText>
              <Text variant="headlineSmall" selectable style={styles.centered}>
                {orderNumber}
              </Text>
              <MutedText style={styles.centered}>{buyerName}</MutedText>
            </View>
          </View>
          <View style={styles.tear}>
            <View style={notch} />
            <View style={[styles.rule, { backgroundColor: colors.outlineVariant }]} />
            <View style={notch} />
          </View>
        </>
      )}
      <View style={styles.part}>
        <OrderSummary lines={lines} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  part: { padding: GAP.medium },
  code: { gap: GAP.small, paddingBottom: 0 },
  centered: { textAlign: "center" },
  label: { textTransform: "uppercase" },
  tear: { flexDirection: "row", alignItems: "center", gap: GAP.small, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2 },
  rule: { flex: 1, height: 1 },
});
