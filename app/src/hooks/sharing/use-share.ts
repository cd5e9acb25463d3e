import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { shareFile, shareFileWithLink, shareLink } from "@/services/sharing/share";
import type { SharedFile, ShareOutcome } from "@/services/sharing/share-content";
import { toPublicLink } from "@/utils/public-link";
import { useSnackbar } from "../ui/use-feedback";

interface Invitation {
  text: string;
  /** An address of the app, such as `/animals/african-lion`. */
  path: string;
}

const withUrl = ({ text, path }: Invitation) => ({ text, url: toPublicLink(path) });

/**
 * Opens the share sheet. A browser without one copies or downloads, and the visitor is told. Never rejects, and ignores
 * a double tap.
 */
export function useShare() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isSharing = useRef(false);

  async function run(share: () => Promise<ShareOutcome>) {
    if (isSharing.current) return;
    isSharing.current = true;
    const outcome = await share().catch(() => "failed" as const);
    isSharing.current = false;
    if (outcome !== "offered") showSnackbar(t(`sharing.outcome.${outcome}`));
  }

  return {
    link: (invitation: Invitation) => run(() => shareLink(withUrl(invitation))),
    file: (file: SharedFile) => run(() => shareFile(file)),
    fileWithLink: (file: SharedFile, invitation: Invitation) => run(() => shareFileWithLink(file, withUrl(invitation))),
  };
}
