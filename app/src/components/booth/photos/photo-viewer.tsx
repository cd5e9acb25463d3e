import { Image } from "expo-image";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { deleteBoothPhotoAtom, type BoothPhoto } from "@/atoms/booth-atoms";
import { GAP, GUTTER } from "@/constants/layout";
import { usePictureOutlets } from "@/hooks/booth/use-picture-outlets";
import { useConfirm, useReportedSave } from "@/hooks/use-feedback";
import { usePhotoUri } from "@/hooks/use-photo-uri";
import { formatDate } from "@/utils/format-date";
import { Button } from "../../button";
import { IconButton } from "../../icon-button";

interface Props {
  photo: BoothPhoto;
  position: string;
  onPrevious?: () => void;
  onNext?: () => void;
  onDeleted: () => void;
}

export function PhotoViewer({ photo, position, onPrevious, onNext, onDeleted }: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const deletePhoto = useSetAtom(deleteBoothPhotoAtom);
  const { sharePhoto, sendToGallery } = usePictureOutlets();
  const uri = usePhotoUri(photo.fileName);
  const date = formatDate(photo.date, "short");

  async function askToDelete() {
    const question = { title: t("booth.photos.deleteTitle"), message: t("booth.photos.deleteMessage") };
    const isConfirmed = await confirm({ ...question, confirmLabel: t("booth.photos.delete"), destructive: true });
    if (isConfirmed && (await reportSave(deletePhoto(photo)))) onDeleted();
  }

  return (
    <View style={styles.viewer}>
      <View style={styles.row}>
        <IconButton
          icon="chevron-left"
          label={t("booth.photos.previous")}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <Text variant="titleSmall" style={styles.position}>{`${date} · ${position}`}</Text>
        <IconButton icon="chevron-right" label={t("booth.photos.next")} disabled={!onNext} onPress={onNext} />
      </View>
      <View style={styles.picture}>
        {uri === null ? (
          <Text variant="bodyLarge">{t("booth.photos.missing")}</Text>
        ) : (
          <Image
            source={uri}
            contentFit="contain"
            accessibilityLabel={t("booth.photos.photo", { date })}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.row}>
        <IconButton icon="trash-can-outline" label={t("booth.photos.delete")} onPress={askToDelete} />
        {uri && (
          <>
            <Button
              kind="tonal"
              icon="tray-arrow-down"
              label={t("booth.gallery.action")}
              onPress={() => sendToGallery(uri)}
              style={styles.action}
            />
            <Button
              icon="share-variant"
              label={t("booth.editor.share")}
              onPress={() => sharePhoto(uri)}
              style={styles.action}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, paddingVertical: GAP.small, gap: GAP.small },
  row: { flexDirection: "row", alignItems: "center", gap: GAP.small, paddingHorizontal: GUTTER },
  position: { flex: 1, textAlign: "center" },
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  action: { flex: 1, paddingHorizontal: GAP.small },
});
