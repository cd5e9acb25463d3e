import { z } from "zod";

export const IMAGE_PATH = "/content/images";

const KEY = /[0-9a-f]{20}\.(?:webp|jpeg|png)$/;

/** A hash of the picture, then its format. What a key names never changes. */
export const imageKeySchema = z.string().regex(new RegExp(`^${KEY.source}`));
export const imageKeysSchema = z.object({ keys: z.array(imageKeySchema) });

/** The label means nothing to the server. The app reads a sticker's aloud. */
export const imageUrlOf = (key: string, label: string) => `${IMAGE_PATH}/${label}.${key}`;

export const imageKeyOf = (url: string) => KEY.exec(url)?.[0];
