import { CameraView } from "expo-camera";
import { useImperativeHandle, useRef, type Ref } from "react";
import { StyleSheet, View } from "react-native";
import { importPhoto, type Photo } from "@/services/photos/photo-import";
import { sharpenViewfinder } from "@/services/camera/viewfinder";

export interface CameraHandle {
  takePhoto(): Promise<Photo>;
}

interface Props {
  ref: Ref<CameraHandle>;
  isFront: boolean;
  hasFlash: boolean;
  onReady: () => void;
  onError: () => void;
}

/**
 * A selfie is kept mirrored, as the viewfinder showed it, so that people stay where they posed in the frame. Only the
 * photo is mirrored: the frame is drawn over it afterwards, and its words read forwards.
 */
export function CameraNativeView({ ref, isFront, hasFlash, onReady, onError }: Props) {
  const camera = useRef<CameraView>(null);
  const holder = useRef<View>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      // Phones go by the `mirror` prop, and browsers by `isImageMirror`.
      const picture = await camera.current?.takePictureAsync({ imageType: "jpg", isImageMirror: isFront });
      if (!picture) throw new Error("The camera is closed");
      return importPhoto(picture.uri);
    },
  }));

  const flash = isFront ? "screen" : "on";
  return (
    <View ref={holder} style={StyleSheet.absoluteFill}>
      <CameraView
        ref={camera}
        style={StyleSheet.absoluteFill}
        facing={isFront ? "front" : "back"}
        mirror={isFront}
        flash={hasFlash ? flash : "off"}
        onCameraReady={() => sharpenViewfinder(holder.current).then(onReady)}
        onMountError={onError}
      />
    </View>
  );
}
