import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDerivedValue } from "react-native-reanimated";
import type { SceneImages } from "@/services/skia/draw-scene";
import { layOutGrid, toFractions } from "@/utils/booth/grid";
import { LOOK_IDS, type LookId } from "@/utils/booth/looks";
import type { Scene, Shot } from "@/utils/booth/scene";
import { SceneNativeView } from "./scene-native-view";
import { TILE_GAP, TILE_SIZE, Tray, TrayTile } from "../tray";

interface Props {
  shot: Shot;
  images: SceneImages;
  onSelect: (look: LookId) => void;
}

const ROW = { x: 0, y: 0, width: LOOK_IDS.length * (TILE_SIZE + TILE_GAP) - TILE_GAP, height: TILE_SIZE };
const ROW_SIZE = { width: ROW.width, height: ROW.height };
const CELLS = layOutGrid(ROW, { count: LOOK_IDS.length, columns: LOOK_IDS.length, gap: TILE_GAP });
const ROW_FRAME = {
  id: "looks",
  ...ROW_SIZE,
  paper: "transparent",
  windows: CELLS.map((cell) => toFractions(cell, ROW)),
};

/** The swatches are one scene with a window for each look, on one canvas behind the tiles. */
export function LookTray({ shot, images, onSelect }: Props) {
  const { t } = useTranslation();
  const swatches = useDerivedValue<Scene>(() => ({
    frame: ROW_FRAME,
    shots: LOOK_IDS.map((look) => ({ ...shot, look })),
    layers: [],
  }));

  return (
    <Tray>
      <View style={styles.row}>
        <View style={StyleSheet.absoluteFill}>
          <SceneNativeView scene={swatches} images={images} size={ROW_SIZE} />
        </View>
        {LOOK_IDS.map((look) => {
          const name = t(`booth.looks.${look}`);
          return (
            <TrayTile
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
