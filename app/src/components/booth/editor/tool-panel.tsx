import { useTranslation } from "react-i18next";
import { useBoothArt } from "@/hooks/booth/use-booth-art";
import type { SceneEditor } from "@/hooks/booth/use-scene-editor";
import { readCaption } from "@park/domain/booth/labels";
import { applyLook, SPOTS } from "@park/domain/booth/scene-edits";
import { applyMove } from "@park/domain/booth/scene-moves";
import { FrameTray } from "../frame-tray";
import { AdjustPad } from "./adjust-pad";
import { LookTray } from "./look-tray";
import { StickerTray } from "./sticker-tray";
import { TextTools } from "./text-tools";
import type { Tool } from "./tool-tabs";

export function ToolPanel({ tool, editor }: { tool: Tool; editor: SceneEditor }) {
  const { t } = useTranslation();
  const { framesFor, stickersFor } = useBoothArt();
  const { scene, selection, selectedLayer, edit } = editor;
  const stickers = stickersFor(scene.frame.id);
  const [firstShot] = scene.shots;

  function nameSelection(): string {
    if (selection.kind === "shot") {
      return scene.shots.length > 1 ? t("booth.adjust.shot", { number: selection.index + 1 }) : t("booth.adjust.photo");
    }
    const art = selectedLayer?.art;
    if (art?.kind === "text") return t(readCaption(art) ? "booth.caption.field" : "booth.editor.stamp");
    return stickers.find((sticker) => sticker.art.key === art?.key)?.name ?? t("booth.tools.stickers");
  }

  switch (tool) {
    case "frames":
      return (
        <FrameTray
          choices={framesFor(scene.shots)}
          selectedId={scene.frame.id}
          onSelect={({ frame }) => editor.setFrame(frame)}
        />
      );
    case "stickers":
      return <StickerTray stickers={stickers} onAdd={(art) => editor.add(art, SPOTS.sticker)} />;
    case "text":
      return <TextTools editor={editor} />;
    case "looks":
      return (
        firstShot && (
          <LookTray
            shot={firstShot}
            images={editor.images}
            onSelect={(look) => edit((current) => applyLook(current, look))}
          />
        )
      );
    case "adjust":
      return (
        <AdjustPad
          selectedName={nameSelection()}
          canTurn={selection.kind === "layer"}
          onSelectNext={editor.selectNext}
          onMove={(move) => edit((current) => applyMove(current, selection, move))}
        />
      );
  }
}
