import { useQuery } from "@tanstack/react-query";
import { type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ActivityIndicator, Button, Text, useTheme } from "react-native-paper";
import type { Buyer } from "@park/domain/orders/order-schema";
import { startStripe } from "@/services/stripe";
import { StripeCardNativeView } from "./stripe-card-native-view";
import type { StripeCardHandle } from "./stripe-card-props";

/** Stripe writes these errors' messages for the buyer. The others' are for developers. */
const READABLE_ERRORS = ["card_error", "validation_error"];

interface Props {
  /** `createToken` resolves with nothing when the card cannot be used. The form then says why. */
  ref: Ref<{ createToken(buyer: Buyer): Promise<string | undefined> }>;
  publishableKey: string;
  disabled?: boolean;
}

/** The card is typed into Stripe's own field, so its number never passes through our code. */
export function StripePaymentForm({ ref, publishableKey, disabled = false }: Props) {
  const { t } = useTranslation();
  const { colors, roundness } = useTheme();
  const card = useRef<StripeCardHandle>(null);
  const [complete, setComplete] = useState(false);
  const [focused, setFocused] = useState(false);
  const [problem, setProblem] = useState<string>();
  const start = useQuery({
    queryKey: ["stripe", publishableKey],
    queryFn: () => startStripe(publishableKey).then(() => true),
    staleTime: Infinity,
    retry: false,
  });

  useImperativeHandle(ref, () => ({
    async createToken(buyer) {
      if (!complete) return void setProblem(t("stripe.incomplete"));
      const result = await card.current?.tokenize(buyer).catch(() => undefined);
      const reason = READABLE_ERRORS.includes(result?.error?.type ?? "") ? result?.error?.message : undefined;
      setProblem(result?.token ? undefined : (reason ?? t("stripe.notSent")));
      return result?.token;
    },
  }));

  const error = start.isError ? t("stripe.loadFailed") : problem;
  const borderColor = error ? colors.error : focused ? colors.primary : colors.outline;
  return (
    <View style={styles.form}>
      <Text variant="titleSmall">{t("stripe.label")}</Text>
      <View style={[styles.box, { borderColor, borderRadius: roundness, backgroundColor: colors.surface }]}>
        {start.isPending && <ActivityIndicator accessibilityLabel={t("stripe.loading")} />}
        {start.isError && (
          <Button accessibilityLabel={t("stripe.retry")} onPress={() => void start.refetch()}>
            {t("stripe.retry")}
          </Button>
        )}
        {start.isSuccess && (
          <StripeCardNativeView
            ref={card}
            publishableKey={publishableKey}
            label={t("stripe.label")}
            disabled={disabled}
            onFocusChange={setFocused}
            onChange={(isComplete) => {
              setComplete(isComplete);
              setProblem(undefined);
            }}
          />
        )}
      </View>
      <Text variant="bodySmall" aria-live="polite" style={{ color: error ? colors.error : colors.onSurfaceVariant }}>
        {error ?? t("stripe.privacy")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 4 },
  box: { minHeight: 54, justifyContent: "center", borderWidth: 1, overflow: "hidden" },
});
