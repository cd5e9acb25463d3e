import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SAFARI_HAT } from "@/constants/booth-art";
import { GUTTER } from "@/constants/layout";
import { useStudio } from "../booth/studio-loader";
import { useShare } from "@/hooks/sharing/use-share";
import { resolvePhotoFile } from "@/services/photos/photo-files";
import type { RecapCard, RecapShape } from "@park/domain/recap/recap-scene";
import { PictureActions } from "../booth/picture-actions";
import { RetryView } from "../ui/retry-view";
import { LoadingView } from "../ui/loading-view";

interface Props {
  /** The card's photos are given as stored file names, not uris. */
  card: RecapCard<string>;
  shape: RecapShape;
}

/** Previews the exported file itself, so the visitor sees exactly what is saved or shared. */
export function RecapPreview({ card, shape }: Props) {
  const { t } = useTranslation();
  const share = useShare();
  const drawing = useStudio({ card, shape }, async ({ drawRecap }) => {
    const photos = await Promise.all(card.photos.map(resolvePhotoFile));
    return drawRecap({ ...card, photos: photos.filter((uri) => uri !== null) }, shape, SAFARI_HAT);
  });

  if (drawing.isError) return <RetryView title={t("recap.failed")} onRetry={() => void drawing.refetch()} />;
  const uri = drawing.data;
  if (!uri) return <LoadingView />;

  const file = { uri, name: "my-day.jpg", mimeType: "image/jpeg" };
  const text = t("recap.shareText", { park: card.parkName, tally: card.tally });
  // Story apps drop any text that comes with a picture, and the link is printed on the card.
  const send = () => (shape === "story" ? share.file(file) : share.fileWithLink(file, { text, path: "/" }));

  return (
    <>
      <Image
        accessible
        source={uri}
        contentFit="contain"
        accessibilityLabel={t("recap.card", { date: card.date, tally: card.tally })}
        style={styles.card}
      />
      <View style={styles.actions}>
        <PictureActions uri={uri} onShare={send} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, marginHorizontal: GUTTER },
  actions: { padding: GUTTER },
});
