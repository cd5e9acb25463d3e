import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { IconTile } from "../../icon-tile";
import { RowCard } from "../../row-card";

export function MyPhotosRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard
      title={t("booth.photos.title")}
      leading={<IconTile icon="image-multiple-outline" />}
      onPress={() => navigation.navigate("BoothPhotos")}
    />
  );
}
