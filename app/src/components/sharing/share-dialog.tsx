import { sharePath } from "@park/domain/sharing/share-link";
import type { Share } from "@park/domain/sharing/share-schema";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { useShare } from "@/hooks/sharing/use-share";
import { useFullBrightness } from "@/hooks/ui/use-full-brightness";
import { toPublicLink } from "@/utils/public-link";
import { Button } from "../ui/button";
import { Dialog } from "../ui/dialog";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";
import { QrPicture } from "../ui/qr-code";

interface Props {
  share: Share;
  /** The words that go with the link. */
  message: string;
  onDismiss: () => void;
}

/** Offers a link as a QR code for a friend nearby, and through the share sheet for anyone else. */
export function ShareDialog({ share, message, onDismiss, children }: PropsWithChildren<Props>) {
  const { t } = useTranslation();
  const { link } = useShare();
  const path = sharePath(share);
  useFullBrightness();

  const actions = (
    <>
      <Button kind="text" label={t("common.close")} onPress={onDismiss} />
      {path && (
        <Button
          icon="share-variant-outline"
          label={t("sharing.send.link")}
          onPress={() => link({ text: message, path })}
        />
      )}
    </>
  );

  return (
    <Dialog title={t(`sharing.${share.kind}.title`)} actions={actions} onDismiss={onDismiss}>
      {children}
      {path ? (
        <>
          <QrPicture value={toPublicLink(path)} label={t("sharing.send.code")} />
          <MutedText>{t("sharing.send.hint")}</MutedText>
        </>
      ) : (
        <Notice announced tone="accent" icon="alert-outline" text={t("sharing.send.tooLarge")} />
      )}
    </Dialog>
  );
}
