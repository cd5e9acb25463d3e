import { CardField, createPaymentMethod } from "@stripe/stripe-react-native";
import { useImperativeHandle } from "react";
import { processColor, StyleSheet } from "react-native";
import { useTheme } from "react-native-paper";
import type { StripeCardProps } from "./stripe-card-props";

/**
 * The field's country only decides what it takes as a postcode, and is not sent to Stripe. "US", which is also the
 * default on a US phone, can shut out letters. "CA" takes letters, digits and spaces, and so ZIP codes too.
 */
const ANY_POSTCODE = "CA";

export function StripeCardNativeView({ ref, label, disabled, onChange, onFocusChange }: StripeCardProps) {
  const { colors, fonts } = useTheme();

  useImperativeHandle(ref, () => ({
    async tokenize(name) {
      // Stripe's SDK reads the card from the mounted field itself.
      const { paymentMethod, error } = await createPaymentMethod({
        paymentMethodType: "Card",
        paymentMethodData: { billingDetails: { name } },
      });
      return { token: paymentMethod?.id, error };
    },
  }));

  return (
    <CardField
      accessibilityLabel={label}
      disabled={disabled}
      countryCode={ANY_POSTCODE}
      style={styles.field}
      cardStyle={{
        borderWidth: 0,
        fontSize: fonts.bodyLarge.fontSize,
        backgroundColor: toHex(colors.surface),
        textColor: toHex(colors.onSurface),
        placeholderColor: toHex(colors.onSurfaceVariant),
        cursorColor: toHex(colors.primary),
        textErrorColor: toHex(colors.error),
      }}
      onCardChange={({ complete }) => onChange(complete)}
      onFocus={() => onFocusChange(true)}
      onBlur={() => onFocusChange(false)}
    />
  );
}

/** Stripe's Android field throws on a color written as `rgb()` or `rgba()`, as Paper's own are. */
const toHex = (color: string) => `#${(Number(processColor(color)) & 0xffffff).toString(16).padStart(6, "0")}`;

const styles = StyleSheet.create({
  field: { height: 52 },
});
