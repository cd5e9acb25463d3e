import { type PropsWithChildren, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { useOnline } from "@/hooks/shell/use-online";
import { EmptyView } from "../ui/empty-view";
import { InertView } from "../ui/inert-view";

/** Hides its children while there is no connection. They stay mounted, so a dropped signal loses nothing typed. */
export function OnlineGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const online = useOnline();
  useEffect(() => {
    if (!online) Keyboard.dismiss();
  }, [online]);

  return (
    <>
      {!online && (
        <EmptyView
          announced
          icon="wifi-off"
          title={t("common.needsConnection")}
          hint={t("common.needsConnectionHint")}
        />
      )}
      <InertView inert={!online} style={online ? styles.shown : styles.hidden}>
        {children}
      </InertView>
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  // Under `display: none` iOS destroys native views, and the card in Stripe's field with them.
  hidden: { position: "absolute", inset: 0, opacity: 0, pointerEvents: "none" },
});
