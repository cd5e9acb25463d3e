import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { GAP } from "@/constants/layout";
import { useLargeText } from "@/hooks/ui/use-large-text";
import { ActionStrip } from "../ui/action-strip";
import { Card } from "../ui/card";
import { MutedText } from "../ui/muted-text";
import { Screen } from "../ui/screen";
import { PhotoGallery } from "./photo-gallery";

interface Props {
  title: string;
  subtitle?: string;
  imageUrls: (string | undefined)[];
  /** Facts with no value are not shown. */
  facts: { label: string; value: string | undefined }[];
  actions: ReactNode;
  description: string;
  footer?: ReactNode;
}

/** The layout that species, shows, attractions and events share. Its children follow the description. */
export function DetailPage(props: PropsWithChildren<Props>) {
  const { title, subtitle, imageUrls, actions, description, footer, children } = props;
  const isLargeText = useLargeText();
  const facts = props.facts.filter(({ value }) => value);

  return (
    <Screen footer={footer}>
      <View>
        <Text variant="headlineSmall" role="heading" aria-level={2}>
          {title}
        </Text>
        {subtitle ? <MutedText>{subtitle}</MutedText> : null}
      </View>
      <PhotoGallery key={title} title={title} urls={imageUrls.filter((url) => url !== undefined)} />
      <Card style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} accessible style={[styles.fact, isLargeText && styles.ownLine]}>
            <MutedText variant="labelSmall" style={styles.label}>
              {label}
            </MutedText>
            <Text variant="bodyLarge">{value}</Text>
          </View>
        ))}
      </Card>
      <ActionStrip>{actions}</ActionStrip>
      {description !== "" && (
        <Card>
          <Text variant="bodyLarge">{description}</Text>
        </Card>
      )}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: "row", flexWrap: "wrap" },
  fact: { flexBasis: "45%", flexGrow: 1, gap: GAP.tiny / 2 },
  ownLine: { flexBasis: "100%" },
  label: { textTransform: "uppercase" },
});
