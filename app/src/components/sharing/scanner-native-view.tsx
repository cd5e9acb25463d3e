import { CameraView } from "expo-camera";
import { StyleSheet } from "react-native";
import useLatestCallback from "use-latest-callback";

interface Props {
  onRead: (text: string) => void;
  onError: () => void;
}

/** Reports a code again and again for as long as it is in view. */
export function ScannerNativeView({ onRead, onError }: Props) {
  // In a browser, expo-camera keeps calling the first listener that it was given.
  const report = useLatestCallback(({ data }: { data: string }) => onRead(data));
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
      onBarcodeScanned={report}
      onMountError={onError}
    />
  );
}
