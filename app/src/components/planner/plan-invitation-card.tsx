import type { OpenDay } from "@park/domain/time/opening-hours";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useDayChoices } from "@/hooks/planner/use-day-choices";
import { usePlanDay } from "@/hooks/planner/use-plan-day";
import { useColors } from "@/hooks/ui/use-colors";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { Icon } from "../ui/icon";

export function PlanInvitationCard({ day }: { day: OpenDay }) {
  const { t } = useTranslation();
  const colors = useColors();
  const navigation = useNavigation();
  const count = useDayChoices(day.date).wishes.length;
  const { options, planning, plan } = usePlanDay(day);
  const ink = { color: colors.onSecondaryContainer };

  return (
    <Card style={{ backgroundColor: colors.secondaryContainer }}>
      <View style={styles.pitch}>
        <Icon name="map-marker-path" size={36} color={colors.secondary} />
        <View style={styles.words}>
          <Text variant="titleMedium" style={ink}>
            {t("planner.invitation.title")}
          </Text>
          <Text variant="bodyMedium" style={ink}>
            {count > 0 ? t("planner.invitation.textWithWishes", { count }) : t("planner.invitation.text")}
          </Text>
        </View>
      </View>
      <Button label={t("planner.title")} onPress={() => navigation.navigate("PlanDay", { date: day.date })} />
      {count === 0 && (
        <Button
          kind="text"
          icon="creation"
          label={t("planner.planHighlights")}
          busy={planning}
          onPress={() => plan({ options, highlights: true })}
          style={styles.shortcut}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  pitch: { flexDirection: "row", alignItems: "center", gap: GAP.medium },
  words: { flex: 1, gap: 2 },
  shortcut: { marginVertical: -GAP.small },
});
