import heart from "@/assets/booth/heart.png";
import lionEars from "@/assets/booth/lion-ears.png";
import lionNose from "@/assets/booth/lion-nose.png";
import roar from "@/assets/booth/roar.png";
import safariHat from "@/assets/booth/safari-hat.png";
import sunglasses from "@/assets/booth/sunglasses.png";
import wildDay from "@/assets/booth/wild-day.png";
import { overlayFrame } from "@park/domain/booth/frames";
import { pictureArt } from "@park/domain/booth/scene";

// The frame and stickers that ship in the app, so that the booth works before the first sync.

export const BUILT_IN_FRAME = overlayFrame("built-in", pictureArt(wildDay), { width: 3, height: 4 });

export const SAFARI_HAT = pictureArt(safariHat);

export const BUILT_IN_STICKERS = [
  { name: "lion ears", art: pictureArt(lionEars) },
  { name: "lion nose", art: pictureArt(lionNose) },
  { name: "safari hat", art: SAFARI_HAT },
  { name: "sunglasses", art: pictureArt(sunglasses) },
  { name: "heart", art: pictureArt(heart) },
  { name: "roar", art: pictureArt(roar) },
];
