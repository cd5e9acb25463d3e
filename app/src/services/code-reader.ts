import { scanFromURLAsync } from "expo-camera";
import { prepareZXing } from "./zxing";

/** The text of each QR code in a picture. */
export async function readCodes(uri: string): Promise<string[]> {
  await prepareZXing();
  return (await scanFromURLAsync(uri, ["qr"])).map(({ data }) => data);
}
