import { useReducer, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSnackbar } from "../ui/use-feedback";
import { boundsOf, type SceneImages } from "@/services/skia/draw-scene";
import { loadArt } from "@/services/skia/load-art";
import { reduceEditor, startEditing } from "@park/domain/booth/editor-state";
import type { Art, Frame, Layer, Rect, Scene } from "@park/domain/booth/scene";
import { addLayer, duplicateLayer, MAX_LAYERS, replaceCaption } from "@park/domain/booth/scene-edits";
import { findSelectedLayer, type Selection } from "@park/domain/booth/scene-moves";
import type { Size } from "@park/domain/booth/size";

export type SceneEditor = ReturnType<typeof useSceneEditor>;

/** Art is decoded before it enters the scene, so every scene in the history can be drawn or exported at once. */
export function useSceneEditor(opening: { scene: Scene; images: SceneImages }) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const [{ history, selection }, dispatch] = useReducer(reduceEditor, opening.scene, startEditing);
  const [images, setImages] = useState(opening.images);
  const scene = history.present;

  const edit = (change: (scene: Scene) => Scene) => dispatch({ type: "edit", change });

  function editWith(art: Art, change: (scene: Scene, shape: Size) => Scene) {
    Promise.resolve(images[art.key] ?? loadArt(art)).then(
      (image) => {
        setImages((loaded) => ({ ...loaded, [art.key]: image }));
        const shape = boundsOf(image);
        edit((current) => change(current, shape));
      },
      () => showSnackbar(t("booth.problem.artMissing")),
    );
  }

  function ifRoom(addOne: () => void) {
    if (scene.layers.length < MAX_LAYERS) addOne();
    else showSnackbar(t("booth.problem.tooManyLayers", { limit: MAX_LAYERS }));
  }

  return {
    scene,
    images,
    selection,
    selectedLayer: findSelectedLayer(scene, selection),
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    undo: () => dispatch({ type: "undo" }),
    redo: () => dispatch({ type: "redo" }),
    selectNext: () => dispatch({ type: "selectNext" }),
    edit,
    add: (art: Art, spot: Rect) => ifRoom(() => editWith(art, (current, shape) => addLayer(current, art, shape, spot))),
    duplicate: (layer: Layer) => ifRoom(() => edit((current) => duplicateLayer(current, layer))),
    replace(layer: Layer, art: Art) {
      const before = images[layer.art.key];
      if (!before) return;
      const { width, height } = boundsOf(before);
      editWith(art, (current, shape) =>
        replaceCaption(current, layer.id, art, { width: shape.width / width, height: shape.height / height }),
      );
    },
    setFrame(frame: Frame) {
      if (frame.id === scene.frame.id) return;
      const reframe = (current: Scene) => ({ ...current, frame });
      if (frame.overlay) editWith(frame.overlay, reframe);
      else edit(reframe);
    },
    release(held: Selection, moved: Scene | undefined) {
      if (moved) edit(() => moved);
      dispatch({ type: "select", selection: held });
    },
  };
}
