import { formatMoney } from "@park/domain/orders/pricing";
import type { HeldTicket } from "@park/domain/tickets/held-ticket";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useDescribeEntry } from "@/hooks/tickets/use-ticket-words";
import { describeParty } from "@/utils/order-text";
import { MutedText } from "../ui/muted-text";

/** The party, with what each line cost unless it is a friend's copy. */
export function OrderSummary({ lines, visitDate }: Pick<HeldTicket, "lines" | "visitDate">) {
  const { t } = useTranslation();
  const describeEntry = useDescribeEntry(visitDate);
  const hasPrices = lines.every(({ priceMinor }) => priceMinor !== undefined);
  const total = lines.reduce((sum, { qty, priceMinor = 0 }) => sum + qty * priceMinor, 0);
  const refunded = lines.reduce((sum, { refundedQty = 0, priceMinor = 0 }) => sum + refundedQty * priceMinor, 0);

  return (
    <View style={styles.lines}>
      {lines.map((line, index) => (
        <Row
          key={index}
          label={describeParty([line])}
          amount={line.priceMinor === undefined ? undefined : line.qty * line.priceMinor}
          notes={[
            line.entryFrom && describeEntry(line.entryFrom),
            line.refundedQty ? t("tickets.refundedCount", { count: line.refundedQty }) : undefined,
          ]}
        />
      ))}
      {hasPrices && <Row variant="titleMedium" label={t("tickets.total")} amount={total} />}
      {refunded > 0 && <Row label={t("tickets.status.refunded")} amount={refunded} />}
    </View>
  );
}

interface RowProps {
  label: string;
  amount: number | undefined;
  notes?: (string | undefined)[];
  variant?: "bodyLarge" | "titleMedium";
}

function Row({ label, amount, notes = [], variant = "bodyLarge" }: RowProps) {
  const note = notes.filter(Boolean).join(" · ");
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text variant={variant}>{label}</Text>
        {note !== "" && <MutedText>{note}</MutedText>}
      </View>
      {amount !== undefined && <Text variant={variant}>{formatMoney(amount)}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: GAP.tiny },
  row: { flexDirection: "row", gap: GAP.small },
  label: { flex: 1 },
});
