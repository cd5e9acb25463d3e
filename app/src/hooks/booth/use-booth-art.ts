import { useTranslation } from "react-i18next";
import { BUILT_IN_FRAME, BUILT_IN_STICKERS } from "@/constants/booth-art";
import { bareFrame, overlayFrame, STRIP_PAPER_IDS, stripFrame } from "@park/domain/booth/frames";
import { pictureArt, type Frame, type PictureArt, type Shot } from "@park/domain/booth/scene";
import { useContent } from "../content/use-content";
import { useKeptImageUris } from "../content/use-image-uri";

export interface Sticker {
  name: string;
  art: PictureArt;
}

export interface FrameChoice {
  name: string;
  frame: Frame;
  stickers?: Sticker[];
}

/** "/content/images/lion-ears.3fa9.png" is "lion ears". */
function nameFromFile(url: string): string {
  return url.replace(/^.*\/|\..*$/g, "").replace(/[-_]+/g, " ");
}

/** The park's frames and stickers that are on the phone, followed by those that ship in the app. */
export function useBoothArt() {
  const { t } = useTranslation();
  const published = useContent()?.boothFrames ?? [];
  const kept = useKeptImageUris(published.flatMap(({ overlayUrl, stickerUrls }) => [overlayUrl, ...stickerUrls]));

  const parkFrames = published.flatMap(({ id, name, overlayUrl, stickerUrls, width, height }): FrameChoice[] => {
    const overlay = kept?.get(overlayUrl);
    if (!overlay) return [];
    const stickers = stickerUrls.flatMap((url) => {
      const uri = kept?.get(url);
      return uri ? [{ name: nameFromFile(url), art: pictureArt(uri) }] : [];
    });
    return [{ name, frame: overlayFrame(id, pictureArt(overlay), { width, height }), stickers }];
  });
  const builtIn = { name: t("booth.frames.builtIn"), frame: BUILT_IN_FRAME, stickers: BUILT_IN_STICKERS };
  const frames = [...parkFrames, builtIn];

  return {
    isLookingUp: kept === undefined,
    frames,
    defaultFrame: (parkFrames[0] ?? builtIn).frame,
    framesFor([first, ...others]: Shot[]): FrameChoice[] {
      if (others.length > 0)
        return STRIP_PAPER_IDS.map((id) => ({ name: t(`booth.colors.${id}`), frame: stripFrame(id) }));
      return first ? [...frames, { name: t("booth.frames.bare"), frame: bareFrame(first.size) }] : frames;
    },
    /** Every sticker, once each, starting with the frame's own set. */
    stickersFor(frameId: string): Sticker[] {
      const own = frames.filter(({ frame }) => frame.id === frameId);
      const all = [...own, ...frames].flatMap(({ stickers = [] }) => stickers);
      return all.filter(({ name }, index) => all.findIndex((other) => other.name === name) === index);
    },
  };
}
