import { Canvas, Picture } from "@shopify/react-native-skia";
import { useDerivedValue, type DerivedValue } from "react-native-reanimated";
import { drawScene, type SceneImages } from "@/services/skia/draw-scene";
import type { Scene } from "@park/domain/booth/scene";
import type { Size } from "@park/domain/booth/size";

interface Props {
  scene: DerivedValue<Scene>;
  images: SceneImages;
  size: Size;
}

/** Redraws on the UI thread whenever the scene changes. */
export function SceneNativeView({ scene, images, size }: Props) {
  const picture = useDerivedValue(() => drawScene(scene.get(), images, size));

  // The export is sRGB. A wide-gamut preview would promise richer colors than the saved picture has.
  return (
    <Canvas style={size} colorSpace="srgb">
      <Picture picture={picture} />
    </Canvas>
  );
}
