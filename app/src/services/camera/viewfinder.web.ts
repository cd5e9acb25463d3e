import { PHOTO_LONG_EDGE } from "@park/domain/booth/photo-format";

const FULL_SIZE = { width: { ideal: PHOTO_LONG_EDGE }, height: { ideal: (PHOTO_LONG_EDGE * 3) / 4 } };

const nextFrame = (video: HTMLVideoElement) => new Promise((resolve) => video.requestVideoFrameCallback(resolve));

/**
 * A browser's photo is a frame of its video, which expo-camera opens at 640×480 with no way to ask for more. Call this
 * as the camera reports ready, with the view around it. Resolves once the larger frames arrive.
 */
export async function sharpenViewfinder(holder: HTMLElement | null): Promise<void> {
  const video = holder?.querySelector("video");
  if (!video) return;
  await new Promise((resolve) => video.addEventListener("playing", resolve, { once: true }));
  // expo-camera sets constraints of its own on the first frame, which would undo these.
  await nextFrame(video);
  await nextFrame(video);
  const [track] = video.srcObject instanceof MediaStream ? video.srcObject.getVideoTracks() : [];
  // If the camera refuses the larger size, it keeps its current one.
  await track?.applyConstraints(FULL_SIZE).catch(() => {});
  await nextFrame(video);
}
