import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import logo from "@/assets/images/logo.png";
import { GAP } from "@/constants/layout";
import { toneColors } from "@/constants/theme";
import { useTicketStanding } from "@/hooks/tickets/use-ticket-standing";
import { useTicketWords } from "@/hooks/tickets/use-ticket-words";
import { useColors } from "@/hooks/ui/use-colors";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { QrCode } from "../ui/qr-code";
import { OrderSummary } from "./order-summary";

const NOTCH = 20;
/** A third of the window leaves the whole code in view on a small phone, beneath a notice and above the footer. */
const CODE = { shareOfHeight: 1 / 3, smallest: 180, largest: 320 };

/** Drawn as a paper ticket: the park, the day and the guests, then the code, and the party as its stub. */
export function TicketCard({ ticket }: { ticket: HeldTicket }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, visitDate, lines, orderNumber, codePayload, buyerName } = ticket;
  const admits = useTicketStanding(ticket) === "admits";
  const words = useTicketWords(ticket);
  const codeSize = Math.min(Math.max(useWindowDimensions().height * CODE.shareOfHeight, CODE.smallest), CODE.largest);
  const { fill, ink } = admits ? { fill: colors.primary, ink: colors.onPrimary } : toneColors(colors, "neutral");
  const notch = [styles.notch, { backgroundColor: colors.background }];

  return (
    <Card style={styles.card}>
      <View style={[styles.part, { backgroundColor: fill }]}>
        <View style={styles.park}>
          <Image source={logo} style={styles.mark} alt="" aria-hidden />
          <Text variant="labelLarge" style={[styles.parkName, { color: ink }]}>
            {words.parkName}
          </Text>
        </View>
        <Text variant="titleLarge" role="heading" aria-level={2} style={[styles.centered, { color: ink }]}>
          {words.date}
        </Text>
        {status !== "refunded" && (
          <Text variant="titleMedium" style={[styles.centered, { color: ink }]}>
            {words.guests}
          </Text>
        )}
      </View>
      {orderNumber && (
        <>
          <View style={[styles.part, styles.code]}>
            {status === "paid" && codePayload && (
              <QrCode value={codePayload} label={t("tickets.code")} maxSize={Math.floor(codeSize)} />
            )}
            <View>
              <Text variant="titleLarge" selectable style={styles.centered}>
                {words.orderNumber}
              </Text>
              <MutedText style={styles.centered}>
                {[buyerName, admits && words.hours].filter(Boolean).join(" · ")}
              </MutedText>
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
        <OrderSummary lines={lines} visitDate={visitDate} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  part: { padding: GAP.medium },
  park: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: GAP.small,
    marginBottom: GAP.tiny,
  },
  mark: { width: 24, height: 24 },
  parkName: { flexShrink: 1 },
  code: { gap: GAP.small, paddingBottom: 0 },
  centered: { textAlign: "center" },
  tear: { flexDirection: "row", alignItems: "center", gap: GAP.small, marginHorizontal: -NOTCH / 2 },
  notch: { width: NOTCH, height: NOTCH, borderRadius: NOTCH / 2 },
  rule: { flex: 1, height: 1 },
});
