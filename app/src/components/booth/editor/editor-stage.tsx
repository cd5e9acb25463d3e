import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import type { SceneEditor } from "@/hooks/booth/use-scene-editor";
import { useSceneGestures } from "@/hooks/booth/use-scene-gestures";
import type { Size } from "@park/domain/booth/size";
import { SceneNativeView } from "./scene-native-view";
import { SelectionOutline } from "./selection-outline";

export function EditorStage({ editor, size }: { editor: SceneEditor; size: Size }) {
  const { t } = useTranslation();
  const { scene, selection, images, release } = editor;
  const { gesture, liveScene, liveSelection } = useSceneGestures({ scene, selection, size, onRelease: release });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={t("booth.editor.picture")}
        style={[styles.stage, size]}
      >
        <SceneNativeView scene={liveScene} images={images} size={size} />
        <SelectionOutline scene={liveScene} selection={liveSelection} size={size} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: "hidden" },
});
