import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { boothPhotosAtom } from "@/atoms/booth-atoms";
import { GAP, GUTTER } from "@/constants/layout";
import { useFormat } from "@/hooks/ui/use-format";
import { EmptyView } from "../../ui/empty-view";
import { List } from "../../ui/list";
import { PhotoTile } from "./photo-tile";

const COLUMNS = 3;

export function BoothPhotosScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const photos = useAtomValue(boothPhotosAtom);
  const { bottom } = useSafeAreaInsets();

  if (photos.length === 0) {
    return <EmptyView icon="camera-outline" title={t("booth.photos.empty")} hint={t("booth.photos.emptyHint")} />;
  }
  return (
    <List
      data={photos}
      numColumns={COLUMNS}
      contentContainerStyle={[styles.grid, { paddingBottom: GUTTER + bottom }]}
      renderItem={({ item: { id, thumbnailName, date }, index }) => (
        <View style={styles.cell}>
          <PhotoTile
            thumbnailName={thumbnailName}
            label={[
              t("booth.photos.photo", { date: format.date(date, "short") }),
              t("booth.photos.position", { number: index + 1, total: photos.length }),
            ].join(", ")}
            onPress={() => navigation.navigate("BoothPhoto", { id })}
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: GUTTER - GAP.small / 2 },
  cell: { width: `${100 / COLUMNS}%`, padding: GAP.small / 2 },
});
