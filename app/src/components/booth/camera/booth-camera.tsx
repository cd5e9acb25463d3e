import { Image } from "expo-image";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useShutter } from "@/hooks/booth/use-shutter";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import type { Photo } from "@/services/photos/photo-import";
import type { Frame } from "@park/domain/booth/scene";
import { placeWindow } from "@park/domain/booth/scene-geometry";
import { FittedStage } from "../fitted-stage";
import { IconButton } from "../../ui/icon-button";
import { CameraNativeView, type CameraHandle } from "./camera-native-view";
import { Countdown } from "./countdown";
import { ShutterButton } from "./shutter-button";
import { StripProgress } from "./strip-progress";

interface Props {
  /** The camera takes one photo for each window in this frame. */
  frame: Frame;
  /** The row of frames to choose from. It is not shown while a photo strip is being shot. */
  frameTray: ReactNode;
  onDone: (photos: Photo[]) => void;
  onClose: () => void;
  onError: () => void;
}

const COUNTDOWN_SECONDS = 3;

export function BoothCamera({ frame, frameTray, onDone, onClose, onError }: Props) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const camera = useRef<CameraHandle>(null);
  const [isReady, setReady] = useState(false);
  const [isFront, setFront] = useState(true);
  const [hasFlash, setFlash] = useState(false);
  const [hasTimer, setTimer] = useState(false);

  const shotCount = frame.windows.length;
  const isStrip = shotCount > 1;
  const { progress, start, stop } = useShutter({
    camera,
    shotCount,
    countdownSeconds: isStrip || hasTimer ? COUNTDOWN_SECONDS : 0,
    onDone,
    onError: () => showSnackbar(t("booth.problem.shotFailed")),
  });
  const [window] = frame.windows;
  const startLabel = t(isStrip ? "booth.camera.startStrip" : "booth.camera.shutter");

  return (
    <View style={styles.camera}>
      <FittedStage shape={window ? placeWindow(window, frame) : frame}>
        {() => (
          <View style={styles.viewfinder}>
            <CameraNativeView
              ref={camera}
              isFront={isFront}
              hasFlash={hasFlash}
              onReady={() => setReady(true)}
              onError={onError}
            />
            <Image source={frame.overlay?.source} style={StyleSheet.absoluteFill} accessibilityLabel="" />
            {progress && <Countdown secondsLeft={progress.secondsLeft} />}
          </View>
        )}
      </FittedStage>
      {isStrip ? <StripProgress taken={progress?.taken ?? []} total={shotCount} /> : frameTray}
      <View style={styles.controls}>
        <IconButton icon="close" label={t("booth.camera.close")} onPress={onClose} />
        <IconButton
          icon={hasFlash ? "flash" : "flash-off"}
          label={t("booth.camera.flash")}
          role="switch"
          aria-checked={hasFlash}
          onPress={() => setFlash(!hasFlash)}
        />
        <ShutterButton
          label={progress ? t("booth.camera.stop") : startLabel}
          isRunning={progress !== null}
          disabled={!isReady || progress?.secondsLeft === 0}
          onPress={progress ? stop : start}
        />
        <IconButton
          icon={isStrip || hasTimer ? "timer" : "timer-off-outline"}
          label={t("booth.camera.timer")}
          role="switch"
          aria-checked={isStrip || hasTimer}
          disabled={isStrip}
          onPress={() => setTimer(!hasTimer)}
        />
        <IconButton
          icon="camera-flip-outline"
          label={t("booth.camera.flip")}
          disabled={progress !== null}
          onPress={() => setFront(!isFront)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  camera: { flex: 1, paddingVertical: GUTTER, gap: GAP.tiny },
  viewfinder: { flex: 1, overflow: "hidden", backgroundColor: "black", alignItems: "center", justifyContent: "center" },
  controls: { flexDirection: "row", alignItems: "center", justifyContent: "space-evenly" },
});
