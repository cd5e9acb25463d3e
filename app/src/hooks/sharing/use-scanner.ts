import { isAppPath } from "@park/domain/sharing/app-sections";
import { findAppPath, readSharePath } from "@park/domain/sharing/share-link";
import { StackActions, useLinkTo, useNavigation } from "@react-navigation/native";
import { useSetAtom } from "jotai";
import { useEffect, useRef, useState } from "react";
import { receiveShareAtom } from "@/atoms/sharing-atoms";
import { askForCamera, readCodes } from "@/services/camera/camera";
import { readClipboard } from "@/services/sharing/clipboard";
import { feelSuccess } from "@/services/screen/haptics";
import { pickPhoto } from "@/services/photos/photo-picker";
import { prepareZXing } from "@/services/camera/zxing";
import { LINK_PREFIXES } from "@/utils/public-link";

type ScanProblem = "foreign" | "noCode" | "noLink" | "libraryDenied";

function prepareCamera(): Promise<"on" | "off"> {
  return Promise.all([askForCamera(), prepareZXing()]).then(
    ([isAllowed]) => (isAllowed ? "on" : "off"),
    () => "off",
  );
}

/** Reads a link from the camera, a picture or the clipboard. Only the park's own links are ever opened. */
export function useScanner() {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const receive = useSetAtom(receiveShareAtom);
  const [camera, setCamera] = useState<"starting" | "on" | "off">("starting");
  const [problem, setProblem] = useState<ScanProblem>();
  const [isReading, setReading] = useState(false);
  const hasLeft = useRef(false);

  // Asks once, on mount: Android's prompt backgrounds the app, so asking on focus would never end.
  useEffect(() => void prepareCamera().then(setCamera), []);

  function open(text: string, otherwise: ScanProblem) {
    if (hasLeft.current) return;
    const path = findAppPath(text, LINK_PREFIXES);
    if (!path || !isAppPath(path)) return setProblem(otherwise);

    hasLeft.current = true;
    feelSuccess();
    const received = readSharePath(path);
    if (received) {
      receive(received);
      navigation.dispatch(StackActions.replace("Shared"));
    } else {
      navigation.goBack();
      linkTo(path);
    }
  }

  async function readPicture() {
    const picked = await pickPhoto("library");
    if (picked.status === "cancelled") return;
    if (picked.status === "denied") return setProblem("libraryDenied");
    const codes = picked.status === "picked" ? await readCodes(picked.photo.uri).catch(() => []) : [];
    open(codes.join(" "), codes.length > 0 ? "foreign" : "noCode");
  }

  return {
    camera,
    problem,
    isReading,
    readPicture() {
      setProblem(undefined);
      setReading(true);
      return readPicture().finally(() => setReading(false));
    },
    readCode: (text: string) => open(text, "foreign"),
    paste: async () => open(await readClipboard(), "noLink"),
    startCamera: () => prepareCamera().then(setCamera),
    stopCamera: () => setCamera("off"),
  };
}
