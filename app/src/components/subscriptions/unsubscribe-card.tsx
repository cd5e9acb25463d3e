import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import type { UnsubscribeKey } from "@/atoms/subscription-atoms";
import { GAP } from "@/constants/layout";
import type { SubscriptionState } from "@/hooks/subscriptions/use-subscription";
import { useConfirm } from "@/hooks/ui/use-feedback";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";

type Props = Pick<SubscriptionState, "keys" | "keylessEmail" | "unsubscribe" | "leaving">;

/** It never says that an address is subscribed, since the phone cannot know whether that is still so. */
export function UnsubscribeCard({ keys, keylessEmail, unsubscribe, leaving }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  if (keys.length === 0 && !keylessEmail && !leaving) return null;

  async function askAndUnsubscribe(key: UnsubscribeKey) {
    const confirmed = await confirm({
      title: t("subscriptions.leaveQuestion"),
      message: t("subscriptions.leaveHint", { email: key.email }),
      confirmLabel: t("subscriptions.leaveConfirm"),
      destructive: true,
    });
    if (confirmed) unsubscribe(key);
  }

  const failed = leaving?.outcome === "unconfirmed" || leaving?.outcome === "rateLimited";
  return (
    <Card style={styles.card}>
      <Text variant="titleMedium" role="heading" aria-level={2}>
        {t("subscriptions.leaveTitle")}
      </Text>
      {keys.map((key) => (
        <View key={key.token} style={styles.row}>
          <Text variant="bodyMedium" style={styles.address}>
            {key.email}
          </Text>
          <Button
            kind="text"
            label={t("subscriptions.leave")}
            busy={leaving?.email === key.email && !leaving.outcome}
            onPress={() => askAndUnsubscribe(key)}
            style={styles.button}
          />
        </View>
      ))}
      {keylessEmail && <MutedText>{t("subscriptions.leaveByLink", { email: keylessEmail })}</MutedText>}
      {leaving?.outcome && (
        <Notice
          announced
          tone={failed ? "error" : "primary"}
          text={t(`subscriptions.left.${leaving.outcome}`, { email: leaving.email })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP.small },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: GAP.large,
  },
  address: { maxWidth: "100%" },
  // Its label lines up with the card's text, beside the address or beneath a long one.
  button: { marginHorizontal: -GAP.small },
});
