import { useState } from "react";
import { askForCamera } from "@/services/camera/camera";
import type { Photo } from "@/services/photos/photo-import";
import { pickPhoto } from "@/services/photos/photo-picker";
import { stripFrame } from "@park/domain/booth/frames";
import { newShot, type Frame, type Scene } from "@park/domain/booth/scene";
import { SPOTS } from "@park/domain/booth/scene-edits";
import { useStamp } from "./use-stamp";

export type BoothProblem = "cameraDenied" | "cameraFailed" | "libraryDenied" | "unreadable";

type Step =
  | { name: "start"; problem?: BoothProblem; isPicking?: boolean }
  | { name: "camera"; strip?: Frame }
  | { name: "editor"; scene: Scene };

/** Tracks the booth's step: the start screen, then the camera or the library, then the editor. */
export function useBoothFlow(frame: Frame) {
  const stamp = useStamp();
  const [step, setStep] = useState<Step>({ name: "start" });
  const restart = (problem?: BoothProblem) => setStep({ name: "start", problem });

  function edit(photos: Photo[], strip?: Frame) {
    const layers = strip ? [{ id: 1, art: stamp, ...SPOTS.stripFoot, rotation: 0, flipped: false }] : [];
    setStep({ name: "editor", scene: { frame: strip ?? frame, shots: photos.map(newShot), layers } });
  }

  async function openCamera(strip?: Frame) {
    if (await askForCamera()) setStep({ name: "camera", strip });
    else restart("cameraDenied");
  }

  async function openLibrary() {
    setStep({ name: "start", isPicking: true });
    const result = await pickPhoto("library");
    if (result.status === "picked") edit([result.photo]);
    else restart(({ cancelled: undefined, denied: "libraryDenied", unreadable: "unreadable" } as const)[result.status]);
  }

  return {
    step,
    restart,
    edit,
    openLibrary,
    openCamera: () => openCamera(),
    openStrip: () => openCamera(stripFrame("forest")),
  };
}
