import type { RecapCard, RecapShape } from "@park/domain/recap/recap-scene";
import { useTranslation } from "react-i18next";
import { SAFARI_HAT } from "@/constants/booth-art";
import { useShare } from "@/hooks/sharing/use-share";
import { resolvePhotoFile } from "@/services/photos/photo-files";
import { DrawnPicture } from "../booth/drawn-picture";
import { useStudio } from "../booth/studio-loader";

interface Props {
  /** The card's photos are given as stored file names, not uris. */
  card: RecapCard<string>;
  shape: RecapShape;
}

export function RecapPreview({ card, shape }: Props) {
  const { t } = useTranslation();
  const share = useShare();
  const drawing = useStudio({ card, shape }, async ({ drawRecap }) => {
    const photos = await Promise.all(card.photos.map(resolvePhotoFile));
    return drawRecap({ ...card, photos: photos.filter((uri) => uri !== null) }, shape, SAFARI_HAT);
  });

  function send(uri: string) {
    const file = { uri, name: "my-day.jpg", mimeType: "image/jpeg" };
    const text = t("recap.shareText", { park: card.parkName, tally: card.tally });
    // Story apps drop any text that comes with a picture, and the link is printed on the card.
    return shape === "story" ? share.file(file) : share.fileWithLink(file, { text, path: "/" });
  }

  const label = t("recap.card", { date: card.date, tally: card.tally });
  return <DrawnPicture drawing={drawing} label={label} failure={t("recap.failed")} onShare={send} />;
}
