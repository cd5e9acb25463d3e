import { useTranslation } from "react-i18next";
import { openExternalLink } from "@/services/links/external-links";
import { useSnackbar } from "./use-feedback";

/** Opens a link in its app or the browser, and says so when nothing can. */
export function useOpenLink(): (url: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => void openExternalLink(url).catch(() => showSnackbar(t("common.linkFailed")));
}
