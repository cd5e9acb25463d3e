import { toDeviceMoment } from "@park/domain/time/park-time";
import type { PropsWithChildren } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GAP } from "@/constants/layout";
import { useContent } from "@/hooks/content/use-content";
import { useSyncState } from "@/hooks/content/use-sync-state";
import { useColors } from "@/hooks/ui/use-colors";
import { useOnline } from "@/hooks/shell/use-online";
import { useFormat } from "@/hooks/ui/use-format";
import { Button } from "../ui/button";
import { RetryView } from "../ui/retry-view";
import { Icon } from "../ui/icon";
import { MutedText } from "../ui/muted-text";
import { SkeletonList } from "../ui/skeleton-list";

/** Shows its children once there is park content, under a "Last updated" line while that may be out of date. */
export function ContentGate({ children }: PropsWithChildren) {
  if (!useContent()) return <ContentMissing />;
  return (
    <>
      <LastUpdated />
      {children}
    </>
  );
}

export function ContentMissing() {
  const { t } = useTranslation();
  const { syncing, refresh } = useSyncState();
  if (syncing) return <SkeletonList />;
  return (
    <RetryView
      icon="cloud-download-outline"
      title={t("common.connectOnce")}
      hint={t("common.connectOnceHint")}
      onRetry={refresh}
    />
  );
}

export function LastUpdated() {
  const { t } = useTranslation();
  const format = useFormat();
  const colors = useColors();
  const { staleSince, failed, syncing, refresh } = useSyncState();
  const online = useOnline();
  if (staleSince === undefined) return null;

  return (
    <View style={[styles.line, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="cloud-off-outline" size={14} />
      <MutedText variant="bodySmall" style={styles.words}>
        {t("common.lastUpdated", { time: format.dateTime(toDeviceMoment(staleSince)) })}
      </MutedText>
      {failed && online && (
        <Button kind="text" label={t("common.retry")} busy={syncing} onPress={refresh} style={styles.retry} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6, padding: GAP.tiny },
  words: { flexShrink: 1 },
  retry: { marginVertical: -GAP.tiny },
});
