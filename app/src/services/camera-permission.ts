import { Camera } from "expo-camera";

/** Prompts on first use only. */
export async function askForCamera(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}
