import { useTranslation } from "react-i18next";
import { useSubscription } from "@/hooks/subscriptions/use-subscription";
import { Button } from "../ui/button";
import { EmptyView } from "../ui/empty-view";
import { Screen } from "../ui/screen";
import { SubscribeForm } from "./subscribe-form";
import { UnsubscribeCard } from "./unsubscribe-card";

export function SubscribeScreen() {
  const { t } = useTranslation();
  const { sending, email, outcome, subscribe, startOver, ...unsubscribing } = useSubscription();
  const unsubscribeCard = <UnsubscribeCard {...unsubscribing} />;
  if (outcome !== "subscribed" && outcome !== "alreadySubscribed") {
    return (
      <SubscribeForm email={email} sending={sending} problem={outcome} onSubmit={subscribe}>
        {unsubscribeCard}
      </SubscribeForm>
    );
  }

  return (
    <Screen>
      <EmptyView
        announced
        icon="email-check-outline"
        title={t(`subscriptions.${outcome}`)}
        hint={t("subscriptions.sentTo", { email })}
      >
        <Button kind="text" label={t("subscriptions.another")} onPress={startOver} />
      </EmptyView>
      {unsubscribeCard}
    </Screen>
  );
}
