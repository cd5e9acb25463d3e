import { useTranslation } from "react-i18next";
import { useSubscription } from "@/hooks/subscribe/use-subscription";
import { Button } from "../button";
import { EmptyView } from "../empty-view";
import { Screen } from "../screen";
import { SubscribeForm } from "./subscribe-form";

export function SubscribeScreen() {
  const { t } = useTranslation();
  const { status, email, outcome, subscribe, startOver } = useSubscription();
  if (status !== "done") return <SubscribeForm email={email} status={status} onSubmit={subscribe} />;

  return (
    <Screen>
      <EmptyView
        announced
        icon="email-check-outline"
        title={t(`subscribe.${outcome}`)}
        hint={t("subscribe.sentTo", { email })}
      >
        <Button kind="text" label={t("subscribe.another")} onPress={startOver} />
      </EmptyView>
    </Screen>
  );
}
