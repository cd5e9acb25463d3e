import type { Frame } from "@park/domain/booth/scene";
import { useNavigation } from "@react-navigation/native";
import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import type { BoothProblem } from "@/hooks/booth/use-booth-flow";
import { useColors } from "@/hooks/ui/use-colors";
import { openAppSettings } from "@/services/links/external-links";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";
import { Icon } from "../ui/icon";
import { IconTile } from "../ui/icon-tile";
import { Notice } from "../ui/notice";
import { RowCard } from "../ui/row-card";
import { FittedStage } from "./fitted-stage";

interface Props {
  frame: Frame;
  frameTray: ReactNode;
  problem?: BoothProblem;
  isPicking?: boolean;
  onCamera: () => void;
  onStrip: () => void;
  onLibrary: () => void;
}

export function BoothStart({ frame, frameTray, problem, isPicking, onCamera, onStrip, onLibrary }: Props) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <ScrollView contentContainerStyle={styles.start}>
      <View style={styles.inset}>
        <MyPhotosRow />
        {problem && <BoothProblemNotice problem={problem} />}
      </View>
      <FittedStage shape={frame}>
        {({ width, height }) => (
          <View style={[styles.sitter, { backgroundColor: colors.secondaryContainer }]}>
            <Icon name="account-group" size={Math.min(width, height) * 0.42} color={colors.outline} />
            <Image source={frame.overlay?.source} style={StyleSheet.absoluteFill} accessibilityLabel="" />
          </View>
        )}
      </FittedStage>
      {frameTray}
      <View style={styles.inset}>
        <Columns>
          <Button
            kind="tonal"
            icon="image-outline"
            busy={isPicking}
            onPress={onLibrary}
            label={t("booth.start.library")}
          />
          <Button kind="tonal" icon="filmstrip" onPress={onStrip} label={t("booth.start.strip")} />
        </Columns>
        <Button icon="camera" onPress={onCamera} label={t("booth.start.camera")} />
      </View>
    </ScrollView>
  );
}

function BoothProblemNotice({ problem }: { problem: BoothProblem }) {
  const { t } = useTranslation();
  const isRefusal = problem === "cameraDenied" || problem === "libraryDenied";
  const settings = isRefusal && openAppSettings && (
    <Button kind="text" label={t("common.openSettings")} onPress={openAppSettings} />
  );
  return <Notice tone="error" text={t(`booth.problem.${problem}`)} actions={settings} />;
}

function MyPhotosRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard
      title={t("booth.photos.title")}
      leading={<IconTile icon="image-multiple-outline" />}
      onPress={() => navigation.navigate("BoothPhotos")}
    />
  );
}

const styles = StyleSheet.create({
  start: { flexGrow: 1, paddingVertical: GUTTER, gap: GAP.small },
  inset: { paddingHorizontal: GUTTER, gap: GAP.small },
  sitter: { flex: 1, alignItems: "center", justifyContent: "center" },
});
