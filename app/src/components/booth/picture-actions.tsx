import { useTranslation } from "react-i18next";
import { usePictureOutlets } from "@/hooks/booth/use-picture-outlets";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";

/** What can be done with a finished picture. */
export function PictureActions({ uri, onShare }: { uri: string; onShare: () => unknown }) {
  const { t } = useTranslation();
  const { sendToGallery } = usePictureOutlets();
  return (
    <Columns>
      <Button kind="tonal" icon="tray-arrow-down" label={t("booth.toGallery")} onPress={() => sendToGallery(uri)} />
      <Button icon="share-variant" label={t("sharing.action")} onPress={onShare} />
    </Columns>
  );
}
