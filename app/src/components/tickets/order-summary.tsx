import type { OrderLine } from "@park/domain/orders/order-schema";
import { formatMoney, totalMinor } from "@park/domain/orders/pricing";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { describeParty } from "@/utils/order-text";

function AmountRow({
  label,
  amount,
  variant,
}: {
  label: string;
  amount: number;
  variant: "bodyLarge" | "titleMedium";
}) {
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant}>{formatMoney(amount)}</Text>
    </View>
  );
}

export function OrderSummary({ lines }: { lines: OrderLine[] }) {
  const { t } = useTranslation();
  return (
    <View style={styles.lines}>
      {lines.map((line) => (
        <AmountRow
          key={line.ticketTypeId}
          variant="bodyLarge"
          label={describeParty([line])}
          amount={totalMinor([line])}
        />
      ))}
      <AmountRow variant="titleMedium" label={t("tickets.total")} amount={totalMinor(lines)} />
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: GAP.tiny },
  row: { flexDirection: "row", gap: GAP.small },
  label: { flex: 1 },
});
