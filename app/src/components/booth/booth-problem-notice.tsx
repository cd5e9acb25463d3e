import { useTranslation } from "react-i18next";
import type { BoothProblem } from "@/hooks/booth/use-booth-flow";
import { openAppSettings } from "@/services/external-links";
import { Button } from "../button";
import { Notice } from "../notice";

export function BoothProblemNotice({ problem }: { problem: BoothProblem }) {
  const { t } = useTranslation();
  const isRefusal = problem === "cameraDenied" || problem === "libraryDenied";
  const settings = isRefusal && openAppSettings && (
    <Button kind="text" label={t("common.openSettings")} onPress={openAppSettings} />
  );
  return <Notice tone="error" text={t(`booth.problem.${problem}`)} actions={settings} />;
}
