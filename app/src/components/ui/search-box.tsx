import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { FONT } from "@/constants/fonts";
import { GAP, RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { Icon } from "./icon";
import { IconButton } from "./icon-button";

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, value, onChangeText, ...input }: Props) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View style={[styles.box, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={useLargeText() ? t("common.search") : label}
        placeholderTextColor={colors.onSurfaceVariant}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={[styles.input, { color: colors.onSurface }]}
        {...input}
      />
      {value !== "" && <IconButton icon="close" label={t("common.clearSearch")} onPress={() => onChangeText("")} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    gap: GAP.small,
    paddingLeft: GAP.medium,
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  // Below 16, Safari zooms the page on focus.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_SIZE,
    fontFamily: FONT.regular,
    fontSize: 16,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
});
