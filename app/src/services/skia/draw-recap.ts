import { pictureArt, type Art } from "@park/domain/booth/scene";
import { composeRecap, type RecapCard, type RecapShape } from "@park/domain/recap/recap-scene";
import { exportSceneOnce } from "./export-scene";
import { loadAllArt } from "./load-art";

/** Draws the card as a temporary JPEG and returns its uri. */
export async function drawRecap(card: RecapCard<string>, shape: RecapShape, ornament: Art): Promise<string> {
  const pictures = await loadAllArt(card.animals.map(({ picture }) => pictureArt(picture)));
  const animals = card.animals.flatMap(({ name, picture: uri }) => {
    const image = pictures[pictureArt(uri).key];
    return image ? [{ name, picture: { uri, width: image.width(), height: image.height() } }] : [];
  });

  return exportSceneOnce(composeRecap({ ...card, animals }, shape, ornament), pictures);
}
