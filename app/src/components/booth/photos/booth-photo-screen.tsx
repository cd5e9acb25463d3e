import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { boothPhotosAtom } from "@/atoms/booth-atoms";
import { EmptyView } from "../../ui/empty-view";
import { FixedScreen } from "../../ui/fixed-screen";
import { PhotoViewer } from "./photo-viewer";

export function BoothPhotoScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photos = useAtomValue(boothPhotosAtom);
  const [shownId, setShownId] = useState(route.params.id);
  const index = photos.findIndex(({ id }) => id === shownId);
  const [previous, photo, next] = [photos[index - 1], photos[index], photos[index + 1]];

  if (!photo) return <EmptyView icon="image-off-outline" title={t("booth.photos.missing")} />;
  return (
    <FixedScreen>
      <PhotoViewer
        photo={photo}
        position={t("booth.photos.position", { number: index + 1, total: photos.length })}
        onPrevious={previous && (() => setShownId(previous.id))}
        onNext={next && (() => setShownId(next.id))}
        onDeleted={navigation.goBack}
      />
    </FixedScreen>
  );
}
