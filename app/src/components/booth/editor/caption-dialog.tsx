import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TOUCH_SIZE } from "@/constants/layout";
import { useColors } from "@/hooks/ui/use-colors";
import { CAPTION_STYLE_IDS, CAPTION_STYLES, MAX_CAPTION_LENGTH, type Caption } from "@park/domain/booth/labels";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { Icon } from "../../ui/icon";
import { Tappable } from "../../ui/tappable";
import { TextField } from "../../ui/text-field";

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

  const actions = (
    <>
      <Button kind="text" label={t("common.cancel")} onPress={onCancel} />
      <Button disabled={isBlank} label={t("booth.caption.done")} onPress={finish} />
    </>
  );

  // Tapping outside keeps what was typed.
  return (
    <Dialog title={t(caption ? "booth.caption.edit" : "booth.caption.add")} actions={actions} onDismiss={finish}>
      <TextField
        autoFocus
        label={t("booth.caption.field")}
        defaultValue={caption?.text}
        maxLength={MAX_CAPTION_LENGTH}
        enterKeyHint="done"
        onChangeText={setText}
        onSubmitEditing={finish}
      />
      <View role="radiogroup" aria-label={t("booth.caption.color")} style={styles.swatches}>
        {CAPTION_STYLE_IDS.map((id) => (
          <Tappable
            key={id}
            role="radio"
            aria-checked={id === style}
            label={t(`booth.colors.${id}`)}
            onPress={() => setStyle(id)}
            style={[styles.swatch, { backgroundColor: CAPTION_STYLES[id].background, borderColor: colors.outline }]}
          >
            {id === style && <Icon name="check" color={CAPTION_STYLES[id].color} />}
          </Tappable>
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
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
