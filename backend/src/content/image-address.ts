import { z } from "zod";

export const IMAGE_PATH = "/content/images";

const KEY = /[0-9a-f]{20}\.(?:webp|jpeg|png)$/;

/** A hash of the picture, then its format. So a key always names the same bytes. */
export const imageKeySchema = z.string().regex(new RegExp(`^${KEY.source}`));
export const imageKeysSchema = z.object({ keys: z.array(imageKeySchema) });

/** The server ignores the label. The app uses it to name a sticker to a screen reader. */
export const imageUrlOf = (key: string, label: string) => `${IMAGE_PATH}/${label}.${key}`;

export const imageKeyOf = (url: string) => KEY.exec(url)?.[0];
