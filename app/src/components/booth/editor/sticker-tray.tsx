import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/layout";
import type { PictureArt } from "@/utils/booth/scene";
import type { Sticker } from "@/hooks/booth/use-booth-art";
import { TILE_SIZE, Tray, TrayTile } from "../tray";

interface Props {
  stickers: Sticker[];
  onAdd: (art: PictureArt) => void;
}

/** Light enough for black whiskers and dark enough for white ones, in either theme. */
const STICKER_GROUND = "#C9D6CB";

export function StickerTray({ stickers, onAdd }: Props) {
  const { t } = useTranslation();
  return (
    <Tray>
      {stickers.map(({ name, art }) => (
        <TrayTile key={art.key} label={t("booth.editor.addSticker", { name })} onPress={() => onAdd(art)}>
          <Image source={art.source} contentFit="contain" style={styles.sticker} accessibilityLabel="" />
        </TrayTile>
      ))}
    </Tray>
  );
}

const styles = StyleSheet.create({
  sticker: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS, backgroundColor: STICKER_GROUND },
});
