import { useAtom } from "jotai";
import { useEffect, useEffectEvent, useId } from "react";
import { openDialogsAtom } from "@/atoms/overlay-atoms";
import { watchBackButton } from "@/services/screen/back-button";

/** Counts a dialog as open, lets Back or Escape close it, and tells whether another has opened above it. */
export function useDialogLayer(onDismiss: () => void): { isCovered: boolean } {
  const id = useId();
  const [open, setOpen] = useAtom(openDialogsAtom);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    setOpen((ids) => [...ids, id]);
    return () => setOpen((ids) => ids.filter((other) => other !== id));
  }, [id, setOpen]);
  useEffect(() => watchBackButton(() => dismiss()), []);

  return { isCovered: open.slice(0, -1).includes(id) };
}
