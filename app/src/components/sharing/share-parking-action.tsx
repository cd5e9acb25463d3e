import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { StripAction } from "../ui/action-strip";
import { ShareDialog } from "./share-dialog";

export function ShareParkingAction() {
  const { t } = useTranslation();
  const spot = useAtomValue(parkingSpotAtom);
  const [isOpen, setIsOpen] = useState(false);
  if (!spot) return null;

  return (
    <>
      <StripAction icon="share-variant-outline" label={t("sharing.action")} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ShareDialog
          share={{ ...spot, kind: "parking" }}
          message={t("sharing.parking.message")}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
