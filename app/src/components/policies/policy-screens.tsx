import type { PolicyName } from "@park/domain/content/park-info-schema";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { RichText } from "../guide/rich-text";
import { Card } from "../ui/card";
import { EmptyView } from "../ui/empty-view";
import { Screen } from "../ui/screen";

export function PrivacyScreen() {
  return <Policy name="privacy" />;
}

export function TermsScreen() {
  return <Policy name="terms" />;
}

function Policy({ name }: { name: PolicyName }) {
  const { t } = useTranslation();
  const html = useParkContent().parkInfo.policies?.[name];
  if (!html) return <EmptyView icon="book-open-outline" title={t("guide.none")} />;

  return (
    <Screen>
      <Card>
        <RichText html={html} />
      </Card>
    </Screen>
  );
}
