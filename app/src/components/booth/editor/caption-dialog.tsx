import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Dialog, Icon, Portal, TextInput } from "react-native-paper";
import { RADIUS, TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/use-colors";
import { CAPTION_STYLE_IDS, CAPTION_STYLES, MAX_CAPTION_LENGTH, type Caption } from "@/utils/booth/labels";
import { Button } from "../../button";

interface Props {
  caption: Caption | undefined;
  onDone: (caption: Caption) => void;
  onCancel: () => void;
}

export function CaptionDialog({ caption, onDone, onCancel }: Props) {
  const { t } = useTranslation();
  const colors = useColors();
  const [text, setText] = useState(caption?.text ?? "");
  const [style, setStyle] = useState(caption?.style ?? "white");
  const isBlank = text.trim() === "";
  const finish = () => (isBlank ? onCancel() : onDone({ text, style }));

  return (
    <Portal>
      {/* Tapping outside keeps what was typed. */}
      <Dialog visible onDismiss={finish} style={styles.dialog}>
        <Dialog.Content style={styles.content}>
          <TextInput
            mode="outlined"
            autoFocus
            label={t("booth.caption.field")}
            aria-label={t("booth.caption.field")}
            defaultValue={caption?.text}
            maxLength={MAX_CAPTION_LENGTH}
            returnKeyType="done"
            onChangeText={setText}
            onSubmitEditing={finish}
          />
          <View role="radiogroup" style={styles.swatches}>
            {CAPTION_STYLE_IDS.map((id) => (
              <Pressable
                key={id}
                role="radio"
                aria-checked={id === style}
                aria-label={t(`booth.colors.${id}`)}
                onPress={() => setStyle(id)}
                style={[styles.swatch, { backgroundColor: CAPTION_STYLES[id].background, borderColor: colors.outline }]}
              >
                {id === style && <Icon source="check" size={22} color={CAPTION_STYLES[id].color} />}
              </Pressable>
            ))}
          </View>
        </Dialog.Content>
        <Dialog.Actions>
          <Button kind="text" onPress={onCancel} label={t("booth.caption.cancel")} />
          <Button kind="text" disabled={isBlank} onPress={finish} label={t("booth.caption.done")} />
        </Dialog.Actions>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  // At the top of the screen, where the keyboard cannot cover it.
  dialog: { position: "absolute", top: 0, left: 0, right: 0, marginTop: 24, borderRadius: RADIUS },
  content: { gap: 16 },
  swatches: { flexDirection: "row", justifyContent: "space-between" },
  swatch: {
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    borderWidth: 1,
    alignItems: "center",
    justifyContent: "center",
  },
});
