import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { useColors } from "@/hooks/ui/use-colors";

/** A spinner. While a list loads, use `SkeletonList` instead. */
export function LoadingView() {
  const { t } = useTranslation();
  const colors = useColors();
  return <ActivityIndicator size="large" color={colors.primary} aria-label={t("common.loading")} style={styles.view} />;
}

const styles = StyleSheet.create({
  view: { flex: 1 },
});
