import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useDerivedValue, type SharedValue } from "react-native-reanimated";
import { RADIUS } from "@/constants/layout";
import type { Scene } from "@park/domain/booth/scene";
import { HANDLE_SIZE, placeHandle, placeLayer } from "@park/domain/booth/scene-geometry";
import { findSelectedLayer, type Selection } from "@park/domain/booth/scene-moves";
import type { Size } from "@park/domain/booth/size";
import { Icon } from "../../ui/icon";

interface Props {
  scene: SharedValue<Scene>;
  selection: SharedValue<Selection>;
  size: Size;
}

// These colors are drawn over the photo, so they do not follow the theme.
const LIGHT = "#FFFFFF";
const DARK = "#171D18";

/** Drawn over the canvas and not in it, so that the canvas holds exactly what will be exported. */
export function SelectionOutline({ scene, selection, size }: Props) {
  const selected = useDerivedValue(() => findSelectedLayer(scene.get(), selection.get()));

  const outline = useAnimatedStyle(() => {
    const layer = selected.get();
    if (!layer) return { opacity: 0 };
    const { x, y, width, height } = placeLayer(layer, size);
    const transform = [
      { translateX: x - width / 2 },
      { translateY: y - height / 2 },
      { rotate: `${layer.rotation}rad` },
    ];
    return { opacity: 1, width, height, transform };
  });
  const handle = useAnimatedStyle(() => {
    const layer = selected.get();
    if (!layer) return { opacity: 0 };
    const { x, y } = placeHandle(layer, size);
    return { opacity: 1, transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }] };
  });

  return (
    <>
      <Animated.View testID="selection-outline" style={[styles.marker, styles.outline, outline]} />
      <Animated.View testID="selection-handle" style={[styles.marker, styles.handle, handle]}>
        <Icon name="arrow-top-left-bottom-right" size={18} color={DARK} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  marker: { position: "absolute", top: 0, left: 0, pointerEvents: "none", boxShadow: `0 0 0 1px ${DARK}66` },
  outline: { borderWidth: 1.5, borderRadius: RADIUS, borderColor: LIGHT },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: HANDLE_SIZE / 2,
    backgroundColor: LIGHT,
    alignItems: "center",
    justifyContent: "center",
  },
});
