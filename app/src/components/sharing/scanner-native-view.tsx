import { CameraView } from "expo-camera";
import { useRef } from "react";
import { StyleSheet, View } from "react-native";
import useLatestCallback from "use-latest-callback";
import { sharpenViewfinder } from "@/services/camera/viewfinder";

interface Props {
  onRead: (text: string) => void;
  onError: () => void;
}

/** Reports a code again and again for as long as it is in view. */
export function ScannerNativeView({ onRead, onError }: Props) {
  const holder = useRef<View>(null);
  // In a browser, expo-camera keeps calling the first listener that it was given.
  const report = useLatestCallback(({ data }: { data: string }) => onRead(data));
  return (
    <View ref={holder} style={StyleSheet.absoluteFill}>
      <CameraView
        style={StyleSheet.absoluteFill}
        barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
        onBarcodeScanned={report}
        onCameraReady={() => sharpenViewfinder(holder.current)}
        onMountError={onError}
      />
    </View>
  );
}
