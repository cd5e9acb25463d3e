import { CardElement, Elements, useElements, useStripe } from "@stripe/react-stripe-js";
import { useImperativeHandle } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "react-native-paper";
import { stripeClient } from "@/services/payments/stripe.web";
import type { StripeCardProps } from "./stripe-card-props";

/** Safari on a phone zooms in on a field with smaller text. */
const FONT_SIZE = "16px";

export function StripeCardNativeView(props: StripeCardProps) {
  return (
    <Elements stripe={stripeClient(props.publishableKey)}>
      <CardFrame {...props} />
    </Elements>
  );
}

function CardFrame({ ref, label, disabled, onChange, onFocusChange }: StripeCardProps) {
  const { colors } = useTheme();
  const stripe = useStripe();
  const elements = useElements();

  useImperativeHandle(ref, () => ({
    async tokenize(name) {
      const card = elements?.getElement(CardElement);
      if (!stripe || !card) return {};
      const { paymentMethod, error } = await stripe.createPaymentMethod({
        type: "card",
        card,
        billing_details: { name },
      });
      return { token: paymentMethod?.id, error };
    },
  }));

  const text = { color: colors.onSurface, iconColor: colors.onSurfaceVariant, fontSize: FONT_SIZE };
  const style = {
    base: { ...text, lineHeight: "52px", "::placeholder": { color: colors.onSurfaceVariant } },
    invalid: { color: colors.error, iconColor: colors.error },
  };
  return (
    <View role="group" aria-label={label} style={styles.field}>
      <CardElement
        // Link is Stripe's own sign-in, which the page's security policy does not let in.
        options={{ disabled, disableLink: true, style }}
        onChange={({ complete }) => onChange(complete)}
        onFocus={() => onFocusChange(true)}
        onBlur={() => onFocusChange(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: 52, justifyContent: "center", paddingHorizontal: 12 },
});
