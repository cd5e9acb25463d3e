import { useTranslation } from "react-i18next";
import { useStudio } from "./studio-loader";
import { listArt, type Scene } from "@park/domain/booth/scene";
import { RetryView } from "../ui/retry-view";
import { LoadingView } from "../ui/loading-view";

interface Props {
  scene: Scene;
  onNewPhoto: () => void;
}

export function EditorLoader({ scene, onNewPhoto }: Props) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useStudio(scene, async ({ BoothEditor, loadAllArt }) => ({
    BoothEditor,
    images: await loadAllArt(listArt(scene)),
  }));

  if (data) return <data.BoothEditor scene={scene} images={data.images} onNewPhoto={onNewPhoto} />;
  return isError ? (
    <RetryView title={t("booth.problem.editorFailed")} onRetry={() => void refetch()} />
  ) : (
    <LoadingView />
  );
}
