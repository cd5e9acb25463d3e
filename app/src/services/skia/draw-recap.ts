import { listArt, pictureArt, type Art } from "@park/domain/booth/scene";
import { composeRecap, type RecapCard, type RecapShape } from "@park/domain/recap/recap-scene";
import type { SceneImages } from "./draw-scene";
import { exportScene } from "./export-scene";
import { loadAllArt } from "./load-art";

/** Draws the card as a temporary JPEG and returns its uri. */
export async function drawRecap(card: RecapCard<string>, shape: RecapShape, ornament: Art): Promise<string> {
  const pictures = await loadAllArt(card.animals.map(({ picture }) => pictureArt(picture)));
  const animals = card.animals.flatMap(({ name, picture: uri }) => {
    const image = pictures[pictureArt(uri).key];
    return image ? [{ name, picture: { uri, width: image.width(), height: image.height() } }] : [];
  });

  const scene = composeRecap({ ...card, animals }, shape, ornament);
  const images: SceneImages = { ...pictures, ...(await loadAllArt(listArt({ ...scene, shots: [] }))) };
  try {
    return await exportScene(scene, images);
  } finally {
    Object.values(images).forEach((image) => image.dispose());
  }
}
