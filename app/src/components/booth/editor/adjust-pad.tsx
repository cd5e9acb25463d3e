import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP, GUTTER, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import type { Move } from "@park/domain/booth/scene-moves";
import { Icon } from "../../ui/icon";
import { IconButton } from "../../ui/icon-button";
import { LiveText } from "../../ui/live-text";
import { Tappable } from "../../ui/tappable";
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
  const { primary } = useColors();
  return (
    <View style={styles.pad}>
      <View style={styles.row}>
        <Tappable
          repeatable
          label={t("booth.adjust.next", { name: selectedName })}
          onPress={onSelectNext}
          style={styles.selected}
        >
          <Icon name="selection-ellipse-arrow-inside" color={primary} />
          <LiveText variant="labelLarge" style={[styles.name, { color: primary }]}>
            {selectedName}
          </LiveText>
        </Tappable>
        {TURNS.map(({ name, icon, move }) => (
          <IconButton
            key={name}
            repeatable
            icon={icon}
            label={t(`booth.adjust.${name}`)}
            disabled={!canTurn}
            onPress={() => onMove(move)}
          />
        ))}
      </View>
      <View style={styles.row}>
        {SLIDES.map(({ name, icon, move }) => (
          <IconButton
            key={name}
            repeatable
            icon={icon}
            label={t(`booth.adjust.${name}`)}
            onPress={() => onMove(move)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { minHeight: TRAY_HEIGHT, justifyContent: "center", paddingHorizontal: GUTTER },
  row: { flexDirection: "row", justifyContent: "space-between", alignItems: "center" },
  selected: { flex: 1, minHeight: TOUCH_SIZE, flexDirection: "row", alignItems: "center", gap: GAP.small, padding: 10 },
  name: { flex: 1 },
});
