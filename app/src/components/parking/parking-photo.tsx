import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import { openAppSettings } from "@/services/links/external-links";
import { pickPhoto, type PhotoSource } from "@/services/photos/photo-picker";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";

/** The whole picture, uncropped, since the row's sign may be at its very edge. */
export function ParkingPhoto({ uri }: { uri: string }) {
  const { t } = useTranslation();
  return (
    <Image source={{ uri }} accessibilityLabel={t("parking.photo.alt")} contentFit="contain" style={styles.photo} />
  );
}

interface FieldProps {
  uri: string | undefined;
  onChange: (uri: string | undefined) => void;
}

export function ParkingPhotoField({ uri, onChange }: FieldProps) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();

  async function pick(source: PhotoSource) {
    const result = await pickPhoto(source);
    const settings = openAppSettings && { label: t("common.openSettings"), onPress: openAppSettings };
    if (result.status === "picked") onChange(result.photo.uri);
    if (result.status === "denied") showSnackbar(t("parking.photo.denied"), settings);
    if (result.status === "unreadable") showSnackbar(t("parking.photo.unreadable"));
  }

  return uri ? (
    <>
      <ParkingPhoto uri={uri} />
      <Button kind="text" icon="close" label={t("parking.photo.remove")} onPress={() => onChange(undefined)} />
    </>
  ) : (
    <Columns>
      <Button kind="tonal" icon="camera-outline" label={t("parking.photo.camera")} onPress={() => pick("camera")} />
      <Button kind="tonal" icon="image-outline" label={t("parking.photo.library")} onPress={() => pick("library")} />
    </Columns>
  );
}

const styles = StyleSheet.create({
  photo: { aspectRatio: 4 / 3, borderRadius: RADIUS },
});
