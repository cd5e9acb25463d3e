import { zodResolver } from "@hookform/resolvers/zod";
import { type SubscriptionRequest, subscriptionRequestSchema } from "@park/domain/subscriptions/subscription-schema";
import type { PropsWithChildren } from "react";
import { useController, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { PolicyLinks } from "../policies/policy-links";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { CheckRow } from "../ui/check-row";
import { EmailField, FormField } from "../ui/form-field";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";

interface Props {
  /** The address of an earlier attempt, or "". */
  email: string;
  sending: boolean;
  problem: "rateLimited" | "unconfirmed" | undefined;
  onSubmit: (request: SubscriptionRequest) => void;
}

export function SubscribeForm({ email, sending, problem, onSubmit, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(subscriptionRequestSchema),
    defaultValues: { email, firstName: "", consent: false },
  });
  const { value: consented, onChange: setConsent } = useController({ control, name: "consent" }).field;

  return (
    <Screen
      footer={
        <Button
          label={problem ? t("common.retry") : t("subscriptions.submit")}
          disabled={!consented}
          busy={sending}
          onPress={handleSubmit((request) => onSubmit(request))}
        />
      }
    >
      <Text variant="headlineSmall" role="heading" aria-level={2}>
        {t("subscriptions.pitch")}
      </Text>
      {problem && <Notice tone="error" text={t(`subscriptions.${problem}`)} />}
      <Card>
        <EmailField control={control} name="email" label={t("subscriptions.email")} />
        <FormField control={control} name="firstName" label={t("subscriptions.firstName")} autoComplete="given-name" />
        <CheckRow
          label={t("subscriptions.consent")}
          hint={t("subscriptions.consentHint")}
          checked={consented}
          onChange={setConsent}
        />
      </Card>
      {children}
      <PolicyLinks />
    </Screen>
  );
}
