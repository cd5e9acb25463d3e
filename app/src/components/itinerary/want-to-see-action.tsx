import type { Wish } from "@park/domain/planner/itinerary-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWishes } from "@/hooks/itinerary/use-wishes";
import { useSnackbar } from "@/hooks/use-feedback";
import { StripAction } from "../action-strip";

export function WantToSeeAction({ kind, id }: Wish) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { isWanted, toggle } = useWishes();
  const wanted = isWanted({ kind, id });

  async function press() {
    const saved = await toggle({ kind, id });
    if (!saved || wanted) return;
    showSnackbar(t("itinerary.wishAdded"), {
      label: t("itinerary.title"),
      onPress: () => navigation.navigate("PlanDay"),
    });
  }

  return (
    <StripAction
      icon={wanted ? "heart" : "heart-outline"}
      label={t("itinerary.wantToSee")}
      checked={wanted}
      onPress={press}
    />
  );
}
