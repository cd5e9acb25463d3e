import type { UseQueryResult } from "@tanstack/react-query";
import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import { GUTTER } from "@/constants/layout";
import { LoadingView } from "../ui/loading-view";
import { RetryView } from "../ui/retry-view";
import { PictureActions } from "./picture-actions";

interface Props {
  /** Ends in the exported file's uri. */
  drawing: UseQueryResult<string>;
  label: string;
  failure: string;
  onShare: (uri: string) => unknown;
}

/** Previews the exported file itself, so the visitor sees exactly what is saved or shared. */
export function DrawnPicture({ drawing, label, failure, onShare }: Props) {
  if (drawing.isError) return <RetryView title={failure} onRetry={() => void drawing.refetch()} />;
  const uri = drawing.data;
  if (!uri) return <LoadingView />;

  return (
    <>
      <Image accessible source={uri} contentFit="contain" accessibilityLabel={label} style={styles.picture} />
      <View style={styles.actions}>
        <PictureActions uri={uri} onShare={() => onShare(uri)} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, marginHorizontal: GUTTER, marginTop: GUTTER },
  actions: { padding: GUTTER },
});
