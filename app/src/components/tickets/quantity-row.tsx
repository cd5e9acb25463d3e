import type { TicketType } from "@park/domain/content/content-schema";
import type { Scarcity } from "@park/domain/orders/availability-schema";
import { MAX_TICKETS_PER_TYPE } from "@park/domain/orders/order-schema";
import { formatMoney } from "@park/domain/orders/pricing";
import type { ParkDate } from "@park/domain/time/time-schema";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useParkContent } from "@/hooks/content/use-content";
import { useDescribeEntry } from "@/hooks/tickets/use-ticket-words";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Card } from "../ui/card";
import { IconButton } from "../ui/icon-button";
import { LiveText } from "../ui/live-text";
import { MutedText } from "../ui/muted-text";
import { Tag } from "../ui/tag";

interface Props {
  type: TicketType;
  qty: number;
  date: ParkDate;
  scarcity: Scarcity | undefined;
  onCount: (ticketTypeId: string, by: 1 | -1) => void;
}

export const QuantityRow = memo(function QuantityRow({ type, qty, date, scarcity, onCount }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useLargeText();
  const describeEntry = useDescribeEntry(date);
  const describeRequirement = useDescribeRequirement();
  const { id, name, description, priceMinor, entryFrom, requires } = type;
  const terms = [entryFrom && describeEntry(entryFrom), requires?.length && describeRequirement(type)].filter(Boolean);
  const step = {
    repeatable: true,
    color: colors.onPrimaryContainer,
    style: { backgroundColor: colors.primaryContainer },
  };

  return (
    <Card style={styles.row}>
      <View style={[styles.words, isLargeText && styles.ownLine]}>
        <Text variant="titleSmall">{name}</Text>
        {description && <MutedText variant="bodySmall">{description}</MutedText>}
        {terms.length > 0 && <Text variant="bodySmall">{terms.join(" · ")}</Text>}
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          {priceMinor === 0 ? t("tickets.free") : formatMoney(priceMinor)}
        </Text>
        {scarcity && (
          <Tag label={t(`tickets.scarcity.${scarcity}.label`)} tone={scarcity === "sold_out" ? "error" : "accent"} />
        )}
      </View>
      <IconButton
        icon="minus"
        label={t("tickets.removeOne", { name })}
        disabled={qty === 0}
        onPress={() => onCount(id, -1)}
        {...step}
      />
      <LiveText variant="titleMedium" spoken={`${qty} ${name}`} style={styles.count}>
        {String(qty)}
      </LiveText>
      <IconButton
        icon="plus"
        label={t("tickets.addOne", { name })}
        disabled={qty >= MAX_TICKETS_PER_TYPE || scarcity === "sold_out"}
        onPress={() => onCount(id, 1)}
        {...step}
      />
    </Card>
  );
});

/** "Needs at least one Adult or Senior" */
export function useDescribeRequirement(): (type: TicketType) => string {
  const { t } = useTranslation();
  const { ticketTypes } = useParkContent();
  return ({ requires = [] }) => {
    const names = ticketTypes.filter(({ id }) => requires.includes(id)).map(({ name }) => name);
    return t("tickets.requires", { names: names.join(t("tickets.or")) });
  };
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", alignItems: "center", gap: GAP.tiny },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 0, gap: 2, marginRight: GAP.tiny },
  ownLine: { flexBasis: "100%" },
  count: { minWidth: 26, textAlign: "center" },
});
