import { POLICY_NAMES } from "@park/domain/content/park-info-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useContent } from "@/hooks/content/use-content";
import { Button } from "../ui/button";

const SCREENS = { privacy: "Privacy", terms: "Terms" } as const;

/** A policy opens on top of the current screen, so whatever was typed there is kept. */
export function PolicyLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const content = useContent();
  // Before the first sync nobody knows which the park has, and their screens say what to do.
  const names = POLICY_NAMES.filter((name) => !content || content.parkInfo.policies?.[name]);
  if (names.length === 0) return null;

  return (
    <View style={styles.links}>
      {names.map((name) => (
        <Button
          key={name}
          kind="text"
          label={t(`policies.${name}`)}
          onPress={() => navigation.navigate(SCREENS[name])}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: GAP.medium },
});
