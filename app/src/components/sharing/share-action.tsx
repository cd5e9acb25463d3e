import { findById } from "@park/domain/content/content-lookup";
import type { ParkContent } from "@park/domain/content/sync-schema";
import { contentPath, type ContentSection } from "@park/domain/sharing/content-address";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useShare } from "@/hooks/sharing/use-share";
import { StripAction } from "../ui/action-strip";

interface Shareable {
  section: ContentSection;
  titleOf: (content: ParkContent, id: string) => string | undefined;
}

const KINDS = {
  species: { section: "animals", titleOf: ({ species }, id) => findById(species, id)?.commonName },
  event: { section: "events", titleOf: ({ events }, id) => findById(events, id)?.title },
  show: { section: "shows", titleOf: ({ shows }, id) => findById(shows, id)?.title },
  attraction: { section: "attractions", titleOf: ({ attractions }, id) => findById(attractions, id)?.name },
} satisfies Record<string, Shareable>;

export function ShareAction({ kind, id }: { kind: keyof typeof KINDS; id: string }) {
  const { t } = useTranslation();
  const share = useShare();
  const content = useParkContent();
  const { section, titleOf } = KINDS[kind];
  const text = t(`sharing.contentMessage.${section}`, { title: titleOf(content, id), park: content.parkInfo.name });

  return (
    <StripAction
      icon="share-variant-outline"
      label={t("sharing.action")}
      onPress={() => share.link({ text, path: contentPath({ section, id }) })}
    />
  );
}
