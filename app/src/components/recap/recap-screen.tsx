import type { ParkDate } from "@park/domain/time/time-schema";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER } from "@/constants/layout";
import { useRecap } from "@/hooks/recap/use-recap";
import type { RecapShape } from "@park/domain/recap/recap-scene";
import { useFormat } from "@/hooks/ui/use-format";
import { Chip, ChipRow } from "../ui/chip";
import { EmptyView } from "../ui/empty-view";
import { FixedScreen } from "../ui/fixed-screen";
import { LoadingView } from "../ui/loading-view";
import { RecapPreview } from "./recap-preview";

const SHAPES = [
  { id: "story", icon: "cellphone" },
  { id: "square", icon: "crop-square" },
] as const;

export function RecapScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { isLookingUp, dates, cardFor } = useRecap();
  const [chosenDate, setChosenDate] = useState<ParkDate>();
  const [shape, setShape] = useState<RecapShape>("story");
  const shownDate = dates.find((date) => date === chosenDate) ?? dates[0];

  if (!shownDate) return <EmptyView icon="image-filter-vintage" title={t("recap.empty")} hint={t("recap.emptyHint")} />;
  return (
    <FixedScreen>
      <View style={styles.choices}>
        <ChipRow>
          {SHAPES.map(({ id, icon }) => (
            <Chip
              key={id}
              role="radio"
              icon={icon}
              label={t(`recap.shapes.${id}`)}
              selected={id === shape}
              onPress={() => setShape(id)}
            />
          ))}
        </ChipRow>
        {dates.length > 1 && (
          <ChipRow>
            {dates.map((date) => (
              <Chip
                key={date}
                role="radio"
                label={format.day(date, "short")}
                selected={date === shownDate}
                onPress={() => setChosenDate(date)}
              />
            ))}
          </ChipRow>
        )}
      </View>
      {isLookingUp ? <LoadingView /> : <RecapPreview card={cardFor(shownDate)} shape={shape} />}
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: GUTTER, paddingVertical: GAP.tiny },
});
