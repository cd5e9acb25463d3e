import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { useParkContent } from "@/hooks/content/use-content";
import { Card } from "../ui/card";
import { PhotoGallery } from "../detail/photo-gallery";
import { MutedText } from "../ui/muted-text";
import { Screen } from "../ui/screen";
import { RichText } from "./rich-text";

export function AboutScreen() {
  const { t } = useTranslation();
  const { about, parkInfo } = useParkContent();

  return (
    <Screen>
      <Text variant="headlineSmall" role="heading" aria-level={2}>
        {parkInfo.name}
      </Text>
      <PhotoGallery title={t("guide.gallery")} urls={about.imageUrls} />
      <Card>{about.body ? <RichText html={about.body} /> : <MutedText>{t("guide.none")}</MutedText>}</Card>
    </Screen>
  );
}
