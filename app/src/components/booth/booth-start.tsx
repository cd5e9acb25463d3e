import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import type { BoothProblem } from "@/hooks/booth/use-booth-flow";
import type { Frame } from "@/utils/booth/scene";
import { Button } from "../button";
import { Columns } from "../columns";
import { Icon } from "../icon";
import { BoothProblemNotice } from "./booth-problem-notice";
import { FittedStage } from "./fitted-stage";
import { MyPhotosRow } from "./photos/my-photos-row";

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

const styles = StyleSheet.create({
  start: { flexGrow: 1, paddingVertical: GUTTER, gap: GAP.small },
  inset: { paddingHorizontal: GUTTER, gap: GAP.small },
  sitter: { flex: 1, alignItems: "center", justifyContent: "center" },
});
