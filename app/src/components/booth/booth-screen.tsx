import { useState } from "react";
import { useBoothArt } from "@/hooks/booth/use-booth-art";
import { useBoothFlow } from "@/hooks/booth/use-booth-flow";
import { usePreloadStudio } from "./studio-loader";
import { FixedScreen } from "../ui/fixed-screen";
import { LoadingView } from "../ui/loading-view";
import { BoothStart } from "./booth-start";
import { BoothCamera } from "./camera/booth-camera";
import { EditorLoader } from "./editor-loader";
import { FrameTray } from "./frame-tray";

export function BoothScreen() {
  usePreloadStudio();
  return (
    <FixedScreen>
      <BoothStep />
    </FixedScreen>
  );
}

function BoothStep() {
  const { isLookingUp, frames, defaultFrame } = useBoothArt();
  const [frameId, setFrameId] = useState<string>();
  const frame = frames.find((choice) => choice.frame.id === frameId)?.frame ?? defaultFrame;
  const flow = useBoothFlow(frame);
  const { step } = flow;

  const frameTray = (
    <FrameTray choices={frames} selectedId={frame.id} onSelect={(choice) => setFrameId(choice.frame.id)} />
  );

  switch (step.name) {
    case "start":
      if (isLookingUp) return <LoadingView />;
      return (
        <BoothStart
          frame={frame}
          frameTray={frameTray}
          problem={step.problem}
          isPicking={step.isPicking}
          onCamera={flow.openCamera}
          onStrip={flow.openStrip}
          onLibrary={flow.openLibrary}
        />
      );
    case "camera":
      return (
        <BoothCamera
          frame={step.strip ?? frame}
          frameTray={frameTray}
          onDone={(photos) => flow.edit(photos, step.strip)}
          onClose={() => flow.restart()}
          onError={() => flow.restart("cameraFailed")}
        />
      );
    case "editor":
      return <EditorLoader scene={step.scene} onNewPhoto={() => flow.restart()} />;
  }
}
