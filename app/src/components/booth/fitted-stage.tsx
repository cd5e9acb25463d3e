import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/layout";
import { fitInside, type Size } from "@park/domain/booth/size";

interface Props {
  shape: Size;
  children: (size: Size) => ReactNode;
}

/** Takes the room that is left on the screen, and centers in it the largest box of the given shape. */
export function FittedStage({ shape, children }: Props) {
  const [room, setRoom] = useState<Size>();
  const size = room && fitInside(shape, room);

  return (
    <View
      testID="stage"
      style={styles.room}
      // A browser reports a size of zero while another screen covers this one, so that size is ignored.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && layout.height > 0 && setRoom(layout)}
    >
      {size && <View style={[styles.stage, size]}>{children(size)}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, minHeight: 160, marginHorizontal: GUTTER, alignItems: "center", justifyContent: "center" },
  stage: { position: "absolute" },
});
