import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlaces } from "@/hooks/detail/use-places";
import { DetailPage } from "../detail/detail-page";
import { FindOnMapAction } from "../detail/find-on-map-action";
import { GoneView } from "../ui/gone-view";
import { WantToSeeAction } from "../planner/want-to-see-action";
import { Notice } from "../ui/notice";
import { SeenAction } from "../recap/seen-action";
import { Section } from "../ui/section";
import { ShareAction } from "../sharing/share-action";

export function SpeciesScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const species = findById(useParkContent().species, route.params.id);
  const { places, whereFact } = usePlaces(species?.mapPointIds ?? [], species?.commonName);
  if (!species) return <GoneView />;

  return (
    <DetailPage
      title={species.commonName}
      subtitle={species.scientificName}
      imageUrls={species.imageUrls}
      facts={[
        { label: t("animals.habitat"), value: species.habitat },
        { label: t("animals.diet"), value: species.diet },
        { label: t("animals.conservation"), value: t(`animals.statuses.${species.conservationStatus}`) },
        whereFact,
      ]}
      actions={
        <>
          <FindOnMapAction places={places} />
          <WantToSeeAction kind="species" id={species.id} />
          <SeenAction speciesId={species.id} />
          <ShareAction kind="species" id={species.id} />
        </>
      }
      description={species.description}
    >
      {species.facts.length > 0 && (
        <Section title={t("animals.funFacts")}>
          {species.facts.map((fact, index) => (
            <Notice key={index} icon="lightbulb-on-outline" text={fact} />
          ))}
        </Section>
      )}
    </DetailPage>
  );
}
