import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import type { SceneImages } from "@/services/skia/draw-scene";
import { toFractions } from "@park/domain/booth/grid";
import { LOOK_IDS, type LookId } from "@park/domain/booth/looks";
import type { Frame, Scene, Shot } from "@park/domain/booth/scene";
import { SceneNativeView } from "./scene-native-view";
import { TILE_GAP, TILE_SIZE, Tray, TrayChoice, useTileWidth } from "../tray";

interface Props {
  shot: Shot;
  images: SceneImages;
  onSelect: (look: LookId) => void;
}

function layOutSwatches(tileWidth: number): Frame {
  const pitch = tileWidth + TILE_GAP;
  const row = { width: LOOK_IDS.length * pitch - TILE_GAP, height: TILE_SIZE };
  const windows = LOOK_IDS.map((_, index) =>
    toFractions({ x: index * pitch + (tileWidth - TILE_SIZE) / 2, y: 0, width: TILE_SIZE, height: TILE_SIZE }, row),
  );
  return { id: "looks", ...row, paper: "transparent", windows };
}

/** All the looks' previews are drawn as one scene, on a single canvas behind the tiles. */
export function LookTray({ shot, images, onSelect }: Props) {
  const { t } = useTranslation();
  const frame = layOutSwatches(useTileWidth());
  const swatches = useDerivedValue<Scene>(() => ({
    frame,
    shots: LOOK_IDS.map((look) => ({ ...shot, look })),
    layers: [],
  }));

  return (
    <Tray role="radiogroup" label={t("booth.tools.looks")}>
      <View style={styles.row}>
        <View style={StyleSheet.absoluteFill}>
          <SceneNativeView scene={swatches} images={images} size={{ width: frame.width, height: frame.height }} />
        </View>
        {LOOK_IDS.map((look) => {
          const name = t(`booth.looks.${look}`);
          return (
            <TrayChoice
              key={look}
              label={name}
              caption={name}
              selected={look === shot.look}
              onPress={() => onSelect(look)}
            />
          );
        })}
      </View>
    </Tray>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: TILE_GAP },
});
