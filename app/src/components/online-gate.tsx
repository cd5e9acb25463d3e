import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useOnline } from "@/hooks/use-online";
import { EmptyView } from "./empty-view";

/** Hides its children while there is no connection. They stay mounted, so a dropped signal loses nothing typed. */
export function OnlineGate({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const online = useOnline();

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
      <View style={online ? styles.shown : styles.hidden}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
});
