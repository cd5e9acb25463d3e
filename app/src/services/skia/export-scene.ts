import { listArt, type Scene } from "@park/domain/booth/scene";
import { drawScene, type SceneImages } from "./draw-scene";
import { loadAllArt } from "./load-art";
import { writeJpeg } from "./write-jpeg";

/** The finished picture, at its frame's size, as a temporary JPEG. */
export function exportScene(scene: Scene, images: SceneImages): Promise<string> {
  return writeJpeg(drawScene(scene, images, scene.frame), scene.frame);
}

/** As `exportScene`, for a scene that is drawn once: loads the art that is not `loaded` yet, and releases all of it. */
export async function exportSceneOnce(scene: Scene, loaded: SceneImages = {}): Promise<string> {
  const images = { ...loaded, ...(await loadAllArt(listArt(scene).filter(({ key }) => !(key in loaded)))) };
  try {
    return await exportScene(scene, images);
  } finally {
    Object.values(images).forEach((image) => image.dispose());
  }
}
