import { useQueryClient } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import { useSetAtom } from "jotai";
import { useEffect, useState } from "react";
import { loadKeptImagesAtom } from "@/atoms/image-atoms";
import { loadRecordsAtom } from "@/atoms/stored-records";
import { FONT_FILES } from "@/constants/fonts";
import { hideSplash } from "@/services/screen/app-chrome";
import { watchOtherWindows } from "@/services/storage/key-value-store";
import { restoreContent } from "../content/content-query";
import { useOnForeground } from "./use-on-foreground";

/** Reads what is on the phone, and never waits for the network. True once the first screen can draw. */
export function useStartup(): boolean {
  const queryClient = useQueryClient();
  const loadRecords = useSetAtom(loadRecordsAtom);
  const loadKeptImages = useSetAtom(loadKeptImagesAtom);
  const [started, setStarted] = useState(false);

  useEffect(() => {
    // Whatever fails, the app still opens with the rest.
    void Promise.allSettled([loadFonts(FONT_FILES), loadRecords(), loadKeptImages(), restoreContent(queryClient)]).then(
      () => {
        setStarted(true);
        hideSplash();
      },
    );
  }, [loadKeptImages, loadRecords, queryClient]);

  useEffect(() => watchOtherWindows(() => void loadRecords()), [loadRecords]);
  // A browser may freeze a hidden tab, which then hears nothing from the others.
  useOnForeground(() => void loadRecords());

  return started;
}
