import { useTranslation } from "react-i18next";
import type { IconName } from "@/constants/fonts";
import { Button } from "./button";
import { EmptyView } from "./empty-view";

interface Props {
  title: string;
  hint?: string;
  icon?: IconName;
  onRetry: () => unknown;
}

export function RetryView({ icon = "alert-circle-outline", onRetry, ...words }: Props) {
  const { t } = useTranslation();
  return (
    <EmptyView announced icon={icon} {...words}>
      <Button kind="tonal" icon="refresh" label={t("common.retry")} onPress={onRetry} />
    </EmptyView>
  );
}
