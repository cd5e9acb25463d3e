import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { parkingSpotAtom } from "@/atoms/parking-atoms";
import { useParkingAge } from "@/hooks/parking/use-parking-age";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";

export function ParkingCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const spot = useAtomValue(parkingSpotAtom);
  const describeAge = useParkingAge();

  return (
    <RowCard
      title={t(spot ? "parking.card.back" : "parking.card.save")}
      details={spot ? [spot.note, describeAge(spot).text] : [t("parking.card.saveHint")]}
      leading={<IconTile icon={spot ? "car" : "parking"} tone={spot ? "accent" : "primary"} />}
      onPress={() => navigation.navigate("Parking")}
    />
  );
}
