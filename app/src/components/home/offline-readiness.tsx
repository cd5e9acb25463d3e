import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "react-native-paper";
import { useContentCache } from "@/hooks/content/use-content-cache";
import { useImageProgress } from "@/hooks/content/use-keep-images";
import { useOfflineCopy } from "@/hooks/shell/use-offline-copy";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { Notice } from "../ui/notice";

export function OfflineReadiness() {
  const { t } = useTranslation();
  const cache = useContentCache();
  const { done, total, ...pictures } = useImageProgress();
  const app = useOfflineCopy();
  const retryButton = (action: () => unknown) => (
    <Button kind="text" label={t("common.retry")} onPress={() => action()} />
  );
  const waiting = (text: string, retry: () => unknown) => (
    <Notice icon="cloud-alert-outline" text={text} actions={retryButton(retry)} />
  );

  if (cache.state !== "kept") {
    return <Notice tone="error" text={t(`home.contentNotKept.${cache.state}`)} actions={retryButton(cache.retry)} />;
  }
  if (done === total) {
    if (app.kept) return <Notice tone="primary" icon="cloud-check-outline" text={t("home.ready")} />;
    if (app.refused) return <Notice icon="cloud-alert-outline" text={t("home.appRefused")} />;
    if (!app.downloading) return waiting(t("home.appWaiting"), app.retry);
    return <Notice icon="cloud-download-outline" text={t("home.savingApp")} />;
  }
  if (!pictures.downloading) return waiting(t("home.picturesWaiting", { done, total }), pictures.retry);

  const label = t("home.savingPictures", { done, total });
  return (
    <Card>
      <MutedText>{label}</MutedText>
      <View style={styles.track}>
        <ProgressBar progress={done / total} aria-label={label} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // In a browser the bar grows to fill its parent.
  track: { height: 4 },
});
