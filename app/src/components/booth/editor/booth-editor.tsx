import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useFinishPicture } from "@/hooks/booth/use-finish-picture";
import { useLeaveGuard } from "@/hooks/booth/use-leave-guard";
import { useSceneEditor } from "@/hooks/booth/use-scene-editor";
import type { SceneImages } from "@/services/skia/draw-scene";
import type { Scene } from "@park/domain/booth/scene";
import { Button } from "../../ui/button";
import { FittedStage } from "../fitted-stage";
import { EditorStage } from "./editor-stage";
import { EditorToolbar } from "./editor-toolbar";
import { ToolPanel } from "./tool-panel";
import { ToolTabs, type Tool } from "./tool-tabs";

interface Props {
  scene: Scene;
  images: SceneImages;
  onNewPhoto: () => void;
}

export function BoothEditor({ scene, images, onNewPhoto }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [tool, setTool] = useState<Tool>("frames");
  const editor = useSceneEditor({ scene, images });
  const { save, share, busyWith, isSaved } = useFinishPicture(editor.scene, editor.images);
  const guard = useLeaveGuard(!isSaved);

  return (
    <>
      <EditorToolbar editor={editor} onNewPhoto={() => guard(onNewPhoto)} />
      <FittedStage shape={editor.scene.frame}>{(size) => <EditorStage editor={editor} size={size} />}</FittedStage>
      <View style={[styles.tools, { backgroundColor: colors.surface }]}>
        <ToolPanel tool={tool} editor={editor} />
        <ToolTabs selected={tool} onSelect={setTool} />
        <View style={styles.actions}>
          <Button
            kind="tonal"
            icon="share-variant"
            busy={busyWith === "share"}
            onPress={share}
            style={styles.action}
            label={t("sharing.action")}
          />
          <Button
            icon={isSaved ? "check" : "tray-arrow-down"}
            busy={busyWith === "save"}
            disabled={isSaved}
            onPress={save}
            style={styles.action}
            label={t(isSaved ? "booth.editor.saved" : "booth.editor.save")}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tools: { marginTop: 8 },
  actions: { flexDirection: "row", gap: GAP.small, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  action: { flex: 1 },
});
