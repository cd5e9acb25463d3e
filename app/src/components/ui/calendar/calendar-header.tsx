import type { ParkDate } from "@park/domain/time/time-schema";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "@/hooks/ui/use-format";
import { IconButton } from "../icon-button";
import { LiveText } from "../live-text";
import { MutedText } from "../muted-text";

interface Props {
  month: ParkDate;
  onPrevious?: () => void;
  onNext?: () => void;
}

export function CalendarHeader({ month, onPrevious, onNext }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View>
      <View style={styles.row}>
        <IconButton
          repeatable
          icon="chevron-left"
          label={t("common.previousMonth")}
          disabled={!onPrevious}
          onPress={onPrevious}
        />
        <LiveText variant="titleMedium" style={styles.cell}>
          {format.date(month, "monthYear")}
        </LiveText>
        <IconButton repeatable icon="chevron-right" label={t("common.nextMonth")} disabled={!onNext} onPress={onNext} />
      </View>
      <View style={styles.row} aria-hidden>
        {format.weekdays().map((weekday) => (
          <MutedText key={weekday} variant="labelSmall" maxFontSizeMultiplier={1.3} style={styles.cell}>
            {weekday}
          </MutedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  cell: { flex: 1, textAlign: "center" },
});
