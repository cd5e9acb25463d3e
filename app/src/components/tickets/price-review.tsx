import type { OrderLine } from "@park/domain/orders/order-schema";
import { formatMoney, totalMinor } from "@park/domain/orders/pricing";
import type { Quote } from "@park/domain/tickets/purchase-schema";
import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { describeParty } from "@/utils/order-text";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { ErrorText } from "../ui/error-text";
import { MutedText } from "../ui/muted-text";
import { FooterProblem } from "../ui/notice";

interface Props {
  before: Quote;
  now: Quote;
  /** Why an earlier payment failed, if not for this change. */
  problem: string | undefined;
  onAccept: () => unknown;
  onChangeTickets: () => void;
}

/** Takes Pay's place in the footer until the buyer has accepted what changed. */
export function PriceReview({ before, now, problem, onAccept, onChangeTickets }: Props) {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(true);
  const total = formatMoney(totalMinor(now.lines));
  const hasTickets = now.lines.length > 0;

  const amountNow = ({ ticketTypeId }: OrderLine) => {
    const line = now.lines.find((candidate) => candidate.ticketTypeId === ticketTypeId);
    return line ? formatMoney(totalMinor([line])) : t("tickets.review.withdrawn");
  };

  return (
    <>
      {!isOpen && <FooterProblem text={t("tickets.problems.price_changed")} />}
      <Button label={t("tickets.review.open")} onPress={() => setIsOpen(true)} />
      {isOpen && isFocused && (
        <Dialog
          title={t("tickets.problems.price_changed")}
          onDismiss={() => setIsOpen(false)}
          actions={
            <>
              <Button
                kind={hasTickets ? "text" : "primary"}
                label={t("tickets.review.change")}
                onPress={onChangeTickets}
              />
              {hasTickets && <Button label={t("tickets.review.accept", { total })} onPress={onAccept} />}
            </>
          }
        >
          <View style={styles.table}>
            <View aria-hidden style={styles.row}>
              <MutedText style={styles.amount}>{t("tickets.review.before")}</MutedText>
              <MutedText style={styles.amount}>{t("tickets.review.now")}</MutedText>
            </View>
            {before.lines.map((line) => (
              <Row
                key={line.ticketTypeId}
                label={describeParty([line])}
                before={formatMoney(totalMinor([line]))}
                now={amountNow(line)}
              />
            ))}
            <Divider />
            <Row label={t("tickets.total")} before={formatMoney(totalMinor(before.lines))} now={total} />
          </View>
          {problem ? <ErrorText>{problem}</ErrorText> : <MutedText>{t("tickets.review.notCharged")}</MutedText>}
        </Dialog>
      )}
    </>
  );
}

function Row({ label, before, now }: { label: string; before: string; now: string }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isLargeText = useLargeText();
  const changed = before !== now;

  return (
    <View accessible role="group" aria-label={t("tickets.review.row", { label, before, now })} style={styles.row}>
      <Text variant="bodyLarge" style={isLargeText ? styles.ownLine : styles.label}>
        {label}
      </Text>
      <MutedText variant="bodyLarge" style={[styles.amount, changed && styles.struck]}>
        {before}
      </MutedText>
      <Text
        variant={changed ? "titleMedium" : "bodyLarge"}
        style={[styles.amount, changed && { color: colors.tertiary }]}
      >
        {now}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: GAP.small },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", justifyContent: "flex-end" },
  label: { flex: 1 },
  ownLine: { width: "100%" },
  amount: { minWidth: "31%", paddingLeft: GAP.small, textAlign: "right" },
  struck: { textDecorationLine: "line-through" },
});
