import { Image } from "expo-image";
import { useSetAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { deleteBoothPhotoAtom, type BoothPhoto } from "@/atoms/booth-atoms";
import { GAP, GUTTER } from "@/constants/layout";
import { usePictureOutlets } from "@/hooks/booth/use-picture-outlets";
import { useConfirm, useReportedSave } from "@/hooks/ui/use-feedback";
import { useFormat } from "@/hooks/ui/use-format";
import { usePhotoUri } from "@/hooks/ui/use-photo-uri";
import { IconButton } from "../../ui/icon-button";
import { LiveText } from "../../ui/live-text";
import { PictureActions } from "../picture-actions";

interface Props {
  photo: BoothPhoto;
  position: string;
  onPrevious?: () => void;
  onNext?: () => void;
  onDeleted: () => void;
}

export function PhotoViewer({ photo, position, onPrevious, onNext, onDeleted }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const reportSave = useReportedSave();
  const deletePhoto = useSetAtom(deleteBoothPhotoAtom);
  const { sharePhoto } = usePictureOutlets();
  const uri = usePhotoUri(photo.fileName);
  const date = format.date(photo.date, "short");

  async function askToDelete() {
    const question = { title: t("booth.photos.deleteTitle"), message: t("booth.photos.deleteMessage") };
    const isConfirmed = await confirm({ ...question, confirmLabel: t("booth.photos.delete"), destructive: true });
    if (isConfirmed && (await reportSave(deletePhoto(photo)))) onDeleted();
  }

  return (
    <View style={styles.viewer}>
      <View style={styles.row}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t("booth.photos.previous")}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <LiveText variant="titleSmall" style={styles.position}>{`${date} · ${position}`}</LiveText>
        <IconButton
          repeatable
          icon="chevron-right"
          label={t("booth.photos.next")}
          disabled={!onNext}
          onPress={onNext}
        />
      </View>
      <View style={styles.picture}>
        {uri === null ? (
          <Text variant="bodyLarge">{t("booth.photos.missing")}</Text>
        ) : (
          <Image
            accessible
            source={uri}
            contentFit="contain"
            accessibilityLabel={t("booth.photos.photo", { date })}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <View style={styles.row}>
        <IconButton icon="trash-can-outline" label={t("booth.photos.delete")} onPress={askToDelete} />
        <View style={styles.actions}>{uri && <PictureActions uri={uri} onShare={() => sharePhoto(uri)} />}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, paddingVertical: GAP.small, gap: GAP.small },
  row: { flexDirection: "row", alignItems: "center", gap: GAP.small, paddingHorizontal: GUTTER },
  position: { flex: 1, textAlign: "center" },
  picture: { flex: 1, alignItems: "center", justifyContent: "center" },
  actions: { flex: 1 },
});
