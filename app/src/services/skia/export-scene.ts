import type { Scene } from "@park/domain/booth/scene";
import { drawScene, type SceneImages } from "./draw-scene";
import { writeJpeg } from "./write-jpeg";

/** The finished picture, at its frame's size, as a temporary JPEG. */
export function exportScene(scene: Scene, images: SceneImages): Promise<string> {
  return writeJpeg(drawScene(scene, images, scene.frame), scene.frame);
}
