import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import type { SceneEditor } from "@/hooks/booth/use-scene-editor";
import { useStamp } from "@/hooks/booth/use-stamp";
import { captionArt, readCaption, type Caption } from "@park/domain/booth/labels";
import { SPOTS } from "@park/domain/booth/scene-edits";
import { Button } from "../../ui/button";
import { Columns } from "../../ui/columns";
import { TRAY_HEIGHT } from "../tray";
import { CaptionDialog } from "./caption-dialog";

export function TextTools({ editor }: { editor: SceneEditor }) {
  const { t } = useTranslation();
  const stamp = useStamp();
  const [isWriting, setWriting] = useState(false);
  const { selectedLayer: layer } = editor;
  const selectedCaption = layer?.art.kind === "text" ? readCaption(layer.art) : undefined;

  function finish(caption: Caption) {
    if (layer && selectedCaption) editor.replace(layer, captionArt(caption));
    else editor.add(captionArt(caption), SPOTS.caption);
    setWriting(false);
  }

  return (
    <View style={styles.tools}>
      <Columns>
        <Button
          kind="tonal"
          icon="format-text"
          onPress={() => setWriting(true)}
          label={t(selectedCaption ? "booth.caption.edit" : "booth.caption.add")}
        />
        <Button
          kind="tonal"
          icon="stamper"
          onPress={() => editor.add(stamp, SPOTS.stamp)}
          label={t("booth.editor.stamp")}
        />
      </Columns>
      {isWriting && <CaptionDialog caption={selectedCaption} onDone={finish} onCancel={() => setWriting(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { minHeight: TRAY_HEIGHT, justifyContent: "center", paddingHorizontal: GUTTER, paddingVertical: GAP.small },
});
