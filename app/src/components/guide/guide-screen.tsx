import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { IconName } from "@/constants/fonts";
import { useParkContent } from "@/hooks/content/use-content";
import { EmptyView } from "../ui/empty-view";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";
import { RowList } from "../ui/row-list";

const GUIDE_ICON = "book-open-outline";
const SECTION_ICONS = new Map<string, IconName>([
  ["hours", "clock-outline"],
  ["admission", "ticket-outline"],
  ["accessibility", "wheelchair-accessibility"],
  ["food", "silverware-fork-knife"],
  ["rules", "clipboard-check-outline"],
  ["faqs", "help-circle-outline"],
]);

export function GuideScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { guide } = useParkContent();

  return (
    <RowList
      rows={[...guide].sort((a, b) => a.order - b.order)}
      renderRow={({ id, title }) => (
        <RowCard
          title={title}
          leading={<IconTile icon={SECTION_ICONS.get(id) ?? GUIDE_ICON} />}
          onPress={() => navigation.navigate("GuideSection", { id })}
        />
      )}
      empty={<EmptyView icon={GUIDE_ICON} title={t("guide.none")} />}
    />
  );
}
