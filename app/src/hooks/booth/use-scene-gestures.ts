import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import type { Point, Scene } from "@park/domain/booth/scene";
import {
  applyMove,
  findSelectedLayer,
  moveByHandle,
  moveBySpan,
  takeHold,
  type Move,
  type Selection,
  type Span,
} from "@park/domain/booth/scene-moves";
import type { Size } from "@park/domain/booth/size";

interface Options {
  scene: Scene;
  selection: Selection;
  /** The preview's size, which touches are measured in. */
  size: Size;
  /** Called once, when the last finger lifts, with the scene only if it changed. */
  onRelease: (selection: Selection, moved: Scene | undefined) => void;
}

/** While fingers are down, the scene changes only in shared values on the UI thread, with no React render. */
export function useSceneGestures({ scene, selection, size, onRelease }: Options) {
  const liveScene = useSharedValue(scene);
  const liveSelection = useSharedValue(selection);
  const selectionBefore = useSharedValue(selection);
  /** Where the finger on the handle last was, or null if the handle is not held. */
  const handleTouch = useSharedValue<Point | null>(null);
  const lastSpan = useSharedValue<Span | null>(null);
  const hasMoved = useSharedValue(false);

  useEffect(() => liveScene.set(scene), [liveScene, scene]);
  useEffect(() => liveSelection.set(selection), [liveSelection, selection]);

  const move = (step: Move) => {
    "worklet";
    liveScene.set(applyMove(liveScene.get(), liveSelection.get(), step));
    hasMoved.set(true);
  };

  const gesture = Gesture.Pan()
    .minDistance(2)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const hold = takeHold(liveScene.get(), liveSelection.get(), { x, y }, size);
      selectionBefore.set(liveSelection.get());
      liveSelection.set(hold.selection);
      handleTouch.set(hold.byHandle ? { x, y } : null);
    })
    .onTouchesDown(({ numberOfTouches }) => {
      lastSpan.set(null);
      if (numberOfTouches < 2) return;
      handleTouch.set(null);
      // Two fingers rarely fit on a sticker, so a pinch beside the selected sticker applies to it.
      const isBeside = liveSelection.get().kind === "shot" && selectionBefore.get().kind === "layer";
      if (isBeside) liveSelection.set(selectionBefore.get());
    })
    // `Gesture.Pinch` ignores the first 45 dp of a pinch, which on a sticker is most of it, so touches are read
    // directly.
    .onTouchesMove(({ allTouches: [first, second] }) => {
      const from = lastSpan.get();
      const span: Span | null = first && second ? [first, second] : null;
      if (from && span) move(moveBySpan(from, span));
      lastSpan.set(span);
    })
    .onTouchesUp(() => lastSpan.set(null))
    .onChange(({ x, y, changeX, changeY }) => {
      const from = handleTouch.get();
      const layer = findSelectedLayer(liveScene.get(), liveSelection.get());
      if (from && layer) {
        move(moveByHandle(layer, from, { x, y }, size));
        handleTouch.set({ x, y });
      } else {
        move({ dx: changeX / size.width, dy: changeY / size.height });
      }
    })
    .onFinalize(() => {
      scheduleOnRN(onRelease, liveSelection.get(), hasMoved.get() ? liveScene.get() : undefined);
      hasMoved.set(false);
    });

  return { gesture, liveScene, liveSelection };
}
