import { Image } from "expo-image";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import logo from "@/assets/images/logo.png";
import { APP_NAME } from "@/constants/app";
import { GAP, GUTTER, HEADER_HEIGHT } from "@/constants/layout";
import { useContent } from "@/hooks/content/use-content";
import { useColors } from "@/hooks/ui/use-colors";
import { IconButton } from "../ui/icon-button";

interface Props {
  /** The park's name when absent. */
  title?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

export function AppHeader({ title, onBack, actions }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const parkName = useContent()?.parkInfo.name ?? APP_NAME;

  return (
    <View
      style={[
        styles.bar,
        { paddingTop: insets.top, backgroundColor: colors.background, borderColor: colors.outlineVariant },
      ]}
    >
      <View style={styles.row}>
        {onBack ? (
          <IconButton icon="arrow-left" label={t("common.back")} onPress={onBack} />
        ) : (
          <Image source={logo} style={styles.logo} alt="" aria-hidden />
        )}
        <Text variant="titleLarge" role="heading" maxFontSizeMultiplier={1.4} style={styles.title}>
          {title ?? parkName}
        </Text>
        {actions}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderBottomWidth: StyleSheet.hairlineWidth },
  row: { minHeight: HEADER_HEIGHT, flexDirection: "row", alignItems: "center", paddingHorizontal: GAP.tiny },
  logo: { width: 34, height: 34, marginLeft: GUTTER - GAP.tiny, marginRight: GAP.tiny },
  title: { flex: 1, marginHorizontal: GAP.tiny },
});
