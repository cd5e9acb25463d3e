import { useQuery } from "@tanstack/react-query";
import { useAtomValue } from "jotai";
import { clockOffsetAtom, nowAtom } from "@/atoms/clock-atoms";
import { CONTENT_STALE_MS } from "@/constants/timing";
import { useOnline } from "../shell/use-online";
import { contentQuery } from "./content-query";

/** The state of the content's sync. This hook starts no request until `refresh` is called. */
export function useSyncState() {
  const { data, fetchStatus, isError, refetch } = useQuery({ ...contentQuery, enabled: false });
  const online = useOnline();
  const phoneNow = useAtomValue(nowAtom) - useAtomValue(clockOffsetAtom);

  return {
    syncing: fetchStatus === "fetching",
    failed: isError,
    /** When the content was last confirmed, given only while it may be out of date. */
    staleSince:
      data && (!online || isError || phoneNow - data.checkedAt > CONTENT_STALE_MS) ? data.checkedAt : undefined,
    refresh: () => refetch({ cancelRefetch: false }),
  };
}
