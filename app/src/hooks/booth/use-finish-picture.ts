import { useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { keepBoothPhotoAtom } from "@/atoms/booth-atoms";
import { shownMessageAtom } from "@/atoms/feedback-atoms";
import { addToGallery } from "@/services/photos/gallery";
import { feelSuccess } from "@/services/screen/haptics";
import type { SceneImages } from "@/services/skia/draw-scene";
import { exportScene } from "@/services/skia/export-scene";
import type { Scene } from "@park/domain/booth/scene";
import { useSnackbar } from "../ui/use-feedback";
import { usePictureOutlets } from "./use-picture-outlets";
import { useVisitDate } from "./use-visit-date";

type Job = "save" | "share";

const nextFrame = () => new Promise((resolve) => requestAnimationFrame(resolve));

export function useFinishPicture(scene: Scene, images: SceneImages) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const keepPhoto = useSetAtom(keepBoothPhotoAtom);
  const date = useVisitDate();
  const { sharePhoto, settingsAction } = usePictureOutlets();
  const [savedScene, setSavedScene] = useState<Scene>();
  const [busyWith, setBusyWith] = useState<Job>();
  // A ref, because state would not stop a second tap that lands before the next render.
  const isBusy = useRef(false);

  // Used to dismiss the message about this picture, which would cover the buttons that start the next one.
  const setSnackbar = useSetAtom(shownMessageAtom);
  useEffect(() => () => setSnackbar(null), [setSnackbar]);

  async function withExport(job: Job, deliver: (uri: string) => Promise<unknown>) {
    if (isBusy.current) return;
    isBusy.current = true;
    setBusyWith(job);
    // Waits a frame so that the spinner shows before drawing blocks this thread.
    await nextFrame()
      .then(() => exportScene(scene, images))
      .then(deliver, () => showSnackbar(t("booth.problem.exportFailed")));
    isBusy.current = false;
    setBusyWith(undefined);
  }

  /** Saves to the gallery and to My booth photos, even if one of them fails, and says which worked. */
  async function keep(uri: string) {
    const isKept = await keepPhoto(uri, { frameId: scene.frame.id, date }).then(
      () => true,
      () => false,
    );
    const gallery = await addToGallery(uri);
    if (!isKept) {
      const isInGallery = gallery === "added" || gallery === "downloaded";
      return showSnackbar(t(isInGallery ? "booth.notKept.inGallery" : "booth.notKept.nowhere"));
    }
    setSavedScene(scene);
    feelSuccess();
    const view = { label: t("booth.photos.view"), onPress: () => navigation.navigate("BoothPhotos") };
    showSnackbar(t(`booth.kept.${gallery}`), gallery === "denied" ? settingsAction : view);
  }

  return {
    busyWith,
    isSaved: savedScene === scene,
    save: () => withExport("save", keep),
    share: () => withExport("share", sharePhoto),
  };
}
