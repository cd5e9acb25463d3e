import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RADIUS } from "@/constants/layout";
import type { PictureArt } from "@park/domain/booth/scene";
import type { Sticker } from "@/hooks/booth/use-booth-art";
import { Tappable } from "../../ui/tappable";
import { TILE_GROUND, TILE_SIZE, Tray } from "../tray";

interface Props {
  stickers: Sticker[];
  onAdd: (art: PictureArt) => void;
}

export function StickerTray({ stickers, onAdd }: Props) {
  const { t } = useTranslation();
  return (
    <Tray role="group" label={t("booth.tools.stickers")}>
      {stickers.map(({ name, art }) => (
        <Tappable key={art.key} label={t("booth.editor.addSticker", { name })} onPress={() => onAdd(art)}>
          <Image source={art.source} contentFit="contain" style={styles.sticker} accessibilityLabel="" />
        </Tappable>
      ))}
    </Tray>
  );
}

const styles = StyleSheet.create({
  sticker: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADIUS, backgroundColor: TILE_GROUND },
});
