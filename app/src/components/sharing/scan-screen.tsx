import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "@/constants/layout";
import { useScanner } from "@/hooks/sharing/use-scanner";
import { useColors } from "@/hooks/ui/use-colors";
import { openAppSettings } from "@/services/links/external-links";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";
import { EmptyView } from "../ui/empty-view";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";
import { Screen } from "../ui/screen";
import { ScannerNativeView } from "./scanner-native-view";

export function ScanScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const isFocused = useIsFocused();
  const { camera, problem, isReading, readCode, readPicture, paste, startCamera, stopCamera } = useScanner();

  const notice = problem && (
    <Notice announced tone="accent" icon="alert-outline" text={t(`sharing.scan.problem.${problem}`)} />
  );
  const footer = (
    <Columns>
      <Button kind="tonal" label={t("sharing.scan.picture")} busy={isReading} onPress={readPicture} />
      <Button kind="tonal" label={t("sharing.scan.paste")} onPress={paste} />
    </Columns>
  );

  return camera === "off" ? (
    <Screen footer={footer}>
      {notice}
      <EmptyView
        announced
        icon="camera-off-outline"
        title={t("sharing.scan.noCamera")}
        hint={t("sharing.scan.noCameraHint")}
      >
        {openAppSettings && <Button kind="text" label={t("common.openSettings")} onPress={openAppSettings} />}
        <Button kind="text" label={t("common.retry")} onPress={startCamera} />
      </EmptyView>
    </Screen>
  ) : (
    <Screen footer={footer}>
      <View style={[styles.viewfinder, { backgroundColor: colors.scrim }]}>
        {camera === "on" && isFocused && <ScannerNativeView onRead={readCode} onError={stopCamera} />}
        <View style={styles.target} />
      </View>
      {notice}
      <MutedText>{t("sharing.scan.hint")}</MutedText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewfinder: { aspectRatio: 1, borderRadius: RADIUS, overflow: "hidden" },
  // It lies over the camera's picture, so it is white in both themes.
  target: { position: "absolute", inset: 36, borderWidth: 2, borderRadius: RADIUS, borderColor: "white" },
});
