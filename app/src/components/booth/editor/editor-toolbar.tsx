import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { SceneEditor } from "@/hooks/booth/use-scene-editor";
import { bringForward, flipLayer, removeLayer } from "@park/domain/booth/scene-edits";
import { IconButton } from "../../ui/icon-button";

interface Props {
  editor: SceneEditor;
  onNewPhoto: () => void;
}

export function EditorToolbar({ editor, onNewPhoto }: Props) {
  const { t } = useTranslation();
  const { scene, selectedLayer: layer, edit } = editor;

  return (
    <View style={styles.bar}>
      <IconButton icon="camera-retake-outline" label={t("booth.editor.newPhoto")} onPress={onNewPhoto} />
      {layer && (
        <View style={styles.group}>
          <IconButton
            icon="flip-horizontal"
            label={t("booth.editor.flip")}
            disabled={layer.art.kind === "text"}
            onPress={() => edit((current) => flipLayer(current, layer))}
          />
          <IconButton
            icon="content-duplicate"
            label={t("booth.editor.duplicate")}
            onPress={() => editor.duplicate(layer)}
          />
          <IconButton
            repeatable
            icon="arrange-bring-forward"
            label={t("booth.editor.forward")}
            disabled={layer === scene.layers.at(-1)}
            onPress={() => edit((current) => bringForward(current, layer))}
          />
          <IconButton
            icon="trash-can-outline"
            label={t("booth.editor.remove")}
            onPress={() => edit((current) => removeLayer(current, layer))}
          />
        </View>
      )}
      <View style={styles.group}>
        <IconButton
          repeatable
          icon="undo"
          label={t("booth.editor.undo")}
          disabled={!editor.canUndo}
          onPress={editor.undo}
        />
        <IconButton
          repeatable
          icon="redo"
          label={t("booth.editor.redo")}
          disabled={!editor.canRedo}
          onPress={editor.redo}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: "row", justifyContent: "space-between", paddingHorizontal: 4, paddingVertical: 2 },
  group: { flexDirection: "row" },
});
