import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { Text } from "react-native-paper";
import { useParkContent } from "@/hooks/content/use-content";
import { Card } from "../ui/card";
import { GoneView } from "../ui/gone-view";
import { Screen } from "../ui/screen";
import { RichText } from "./rich-text";

export function GuideSectionScreen({ route }: StaticScreenProps<{ id: string }>) {
  const section = findById(useParkContent().guide, route.params.id);
  if (!section) return <GoneView />;

  return (
    <Screen>
      <Text variant="headlineSmall" role="heading" aria-level={2}>
        {section.title}
      </Text>
      <Card>
        <RichText html={section.body} />
      </Card>
    </Screen>
  );
}
