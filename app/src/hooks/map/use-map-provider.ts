import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { googleMapsFailedAtom } from "@/atoms/map-atoms";
import { hasGoogleMapsKey } from "@/services/location/google-maps";
import { useSnackbar } from "../ui/use-feedback";
import { useOnline } from "../shell/use-online";

/** Uses Google Maps when there is a key and a signal. The visitor is told only if it still fails to load. */
export function useMapProvider() {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const isOnline = useOnline();
  const [hasFailed, setHasFailed] = useAtom(googleMapsFailedAtom);

  return {
    usesGoogle: hasGoogleMapsKey() && isOnline && !hasFailed,
    onGoogleFail: () => {
      setHasFailed(true);
      showSnackbar(t("map.googleFailed"));
    },
  };
}
