import { Camera, scanFromURLAsync } from "expo-camera";
import { prepareZXing } from "./zxing";

/** Prompts on first use only. */
export async function askForCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

/** The text of each QR code in a picture. */
export async function readCodes(uri: string): Promise<string[]> {
  await prepareZXing();
  return (await scanFromURLAsync(uri, ["qr"])).map(({ data }) => data);
}
