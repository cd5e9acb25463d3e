import { Image } from "expo-image";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { FrameChoice } from "@/hooks/booth/use-booth-art";
import { placeWindow } from "@park/domain/booth/scene-geometry";
import { fitInside } from "@park/domain/booth/size";
import { TILE_GROUND, TILE_SIZE, Tray, TrayChoice } from "./tray";

interface Props {
  choices: FrameChoice[];
  selectedId: string;
  onSelect: (choice: FrameChoice) => void;
}

export function FrameTray({ choices, selectedId, onSelect }: Props) {
  const { t } = useTranslation();

  return (
    <Tray role="radiogroup" label={t("booth.tools.frames")}>
      {choices.map((choice) => {
        const { frame, name } = choice;
        const size = fitInside(frame, { width: TILE_SIZE, height: TILE_SIZE });
        return (
          <TrayChoice
            key={frame.id}
            label={t("booth.frames.label", { name })}
            caption={name}
            selected={frame.id === selectedId}
            onPress={() => onSelect(choice)}
          >
            <View style={[size, { backgroundColor: frame.paper }]}>
              {frame.windows.map((window, index) => {
                const { x: left, y: top, width, height } = placeWindow(window, size);
                return <View key={index} style={[styles.window, { left, top, width, height }]} />;
              })}
              <Image source={frame.overlay?.source} style={StyleSheet.absoluteFill} accessibilityLabel="" />
            </View>
          </TrayChoice>
        );
      })}
    </Tray>
  );
}

const styles = StyleSheet.create({
  window: { position: "absolute", backgroundColor: TILE_GROUND },
});
