import { useState } from "react";
import type { FillingImageProps } from "./filling-image";

const FILL = { position: "absolute", inset: 0, width: "100%", height: "100%" } as const;

/** The browser's own element, because expo-image renders each picture three times there, and lists are full of them. */
export function FillingImage({ uri, alt, fit }: FillingImageProps) {
  const [brokenUri, setBrokenUri] = useState<string>();
  if (uri === brokenUri) return null;

  return (
    <img src={uri} alt={alt} draggable={false} onError={() => setBrokenUri(uri)} style={{ ...FILL, objectFit: fit }} />
  );
}
