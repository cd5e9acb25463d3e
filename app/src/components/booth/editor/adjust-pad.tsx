import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "react-native-paper";
import { TOUCH_SIZE } from "@/constants/layout";
import type { Move } from "@/utils/booth/scene-moves";
import { IconButton } from "../../icon-button";
import { TRAY_HEIGHT } from "../tray";

interface Props {
  selectedName: string;
  canTurn: boolean;
  onSelectNext: () => void;
  onMove: (move: Move) => void;
}

const STEP = 0.03;
const GROWTH = 1.15;
const TURN = Math.PI / 12;

const SLIDES = [
  { name: "left", icon: "arrow-left", move: { dx: -STEP } },
  { name: "up", icon: "arrow-up", move: { dy: -STEP } },
  { name: "down", icon: "arrow-down", move: { dy: STEP } },
  { name: "right", icon: "arrow-right", move: { dx: STEP } },
  { name: "smaller", icon: "magnify-minus-outline", move: { scale: 1 / GROWTH } },
  { name: "larger", icon: "magnify-plus-outline", move: { scale: GROWTH } },
] as const;

const TURNS = [
  { name: "turnLeft", icon: "rotate-left", move: { rotation: -TURN } },
  { name: "turnRight", icon: "rotate-right", move: { rotation: TURN } },
] as const;

/** Everything that the gestures do, as buttons: for a keyboard, a screen reader or an unsteady hand. */
export function AdjustPad({ selectedName, canTurn, onSelectNext, onMove }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        <Button
          icon="selection-ellipse-arrow-inside"
          accessibilityLabel={t("booth.adjust.next", { name: selectedName })}
          onPress={onSelectNext}
          style={styles.selected}
          contentStyle={styles.selectedContent}
        >
          {selectedName}
        </Button>
        {TURNS.map(({ name, icon, move }) => (
          <IconButton
            key={name}
            icon={icon}
            label={t(`booth.adjust.${name}`)}
            disabled={!canTurn}
            onPress={() => onMove(move)}
          />
        ))}
      </View>
      <View style={styles.row}>
        {SLIDES.map(({ name, icon, move }) => (
          <IconButton key={name} icon={icon} label={t(`booth.adjust.${name}`)} onPress={() => onMove(move)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { height: TRAY_HEIGHT, width: 300, alignSelf: "center", justifyContent: "center" },
  row: { flexDirection: "row", justifyContent: "space-between", alignItems: "center" },
  selected: { width: 198 },
  selectedContent: { height: TOUCH_SIZE, justifyContent: "flex-start" },
});
