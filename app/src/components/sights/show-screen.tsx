import { findById } from "@park/domain/content/content-lookup";
import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { usePlaces } from "@/hooks/detail/use-places";
import { useFormat } from "@/hooks/ui/use-format";
import { DetailPage } from "../detail/detail-page";
import { FindOnMapAction } from "../detail/find-on-map-action";
import { GoneView } from "../ui/gone-view";
import { WantToSeeAction } from "../planner/want-to-see-action";
import { ShareAction } from "../sharing/share-action";
import { ShowTimes } from "./show-times";

export function ShowScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const show = findById(useParkContent().shows, route.params.id);
  const { places, whereFact } = usePlaces(show ? [show.mapPointId] : [], show?.title);
  if (!show) return <GoneView />;

  return (
    <DetailPage
      title={show.title}
      imageUrls={[show.imageUrl]}
      facts={[{ label: t("sights.duration"), value: format.duration(show.durationMin) }, whereFact]}
      actions={
        <>
          <FindOnMapAction places={places} />
          <WantToSeeAction kind="show" id={show.id} />
          <ShareAction kind="show" id={show.id} />
        </>
      }
      description={show.description}
    >
      <ShowTimes showId={show.id} />
    </DetailPage>
  );
}
