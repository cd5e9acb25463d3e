import { useTranslation } from "react-i18next";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { Button } from "./button";
import { EmptyView } from "./empty-view";

/** For an address that names nothing, or something that the park has removed. */
export function GoneView() {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  return (
    <EmptyView icon="paw-off-outline" title={t("common.goneTitle")} hint={t("common.goneHint")}>
      <Button kind="tonal" label={t("common.goHome")} onPress={() => openTab({ screen: "Home" })} />
    </EmptyView>
  );
}
