import { useQuery } from "@tanstack/react-query";
import { type Ref, useImperativeHandle, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP, RADIUS } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { startStripe } from "@/services/payments/stripe";
import { Button } from "../ui/button";
import { ErrorText } from "../ui/error-text";
import { MutedText } from "../ui/muted-text";
import type { PaymentFormHandle } from "./payment-form-handle";
import { StripeCardNativeView } from "./stripe-card-native-view";
import type { StripeCardHandle } from "./stripe-card-props";

/** Stripe writes these errors' messages for the buyer. The others' are for developers. */
const READABLE_ERRORS = ["card_error", "validation_error"];

interface Props {
  ref: Ref<PaymentFormHandle>;
  publishableKey: string;
  disabled: boolean;
}

/** The card is typed into Stripe's own field, so its number never passes through our code. */
export function StripePaymentForm({ ref, publishableKey, disabled }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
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
      if (!complete) return void setProblem(t("payments.stripe.incomplete"));
      // Stripe gets the e-mail address from the server, which spells an international domain in ASCII for it.
      const result = await card.current?.tokenize(buyer.name).catch(() => undefined);
      const reason = READABLE_ERRORS.includes(result?.error?.type ?? "") ? result?.error?.message : undefined;
      setProblem(result?.token ? undefined : (reason ?? t("payments.stripe.notSent")));
      return result?.token;
    },
  }));

  const error = start.isError ? t("payments.stripe.loadFailed") : problem;
  const borderColor = error ? colors.error : focused ? colors.primary : colors.outline;
  return (
    <View style={styles.form}>
      <Text variant="labelMedium">{t("payments.stripe.label")}</Text>
      <View style={[styles.box, { borderColor, backgroundColor: colors.surface }]}>
        {start.isPending && <ActivityIndicator color={colors.primary} aria-label={t("payments.stripe.loading")} />}
        {start.isError && <Button kind="text" icon="refresh" label={t("common.retry")} onPress={start.refetch} />}
        {start.isSuccess && (
          <StripeCardNativeView
            ref={card}
            publishableKey={publishableKey}
            label={t("payments.stripe.label")}
            disabled={disabled}
            onFocusChange={setFocused}
            onChange={(isComplete) => {
              setComplete(isComplete);
              setProblem(undefined);
            }}
          />
        )}
      </View>
      {error ? (
        <ErrorText>{error}</ErrorText>
      ) : (
        <MutedText variant="bodySmall">{t("payments.stripe.privacy")}</MutedText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: GAP.tiny },
  box: { minHeight: 54, justifyContent: "center", borderWidth: 1, borderRadius: RADIUS, overflow: "hidden" },
});
