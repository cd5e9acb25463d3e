import type { Wish } from "@park/domain/planner/itinerary-schema";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWishes } from "@/hooks/planner/use-wishes";
import { useSnackbar } from "@/hooks/ui/use-feedback";
import { StripAction } from "../ui/action-strip";

export function WantToSeeAction({ kind, id }: Wish) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { isWanted, toggle } = useWishes();
  const wanted = isWanted({ kind, id });

  async function press() {
    const saved = await toggle({ kind, id });
    if (!saved || wanted) return;
    showSnackbar(t("planner.wishAdded"), {
      label: t("planner.title"),
      onPress: () => navigation.navigate("PlanDay"),
    });
  }

  return (
    <StripAction
      icon={wanted ? "heart" : "heart-outline"}
      label={t("planner.wantToSee")}
      checked={wanted}
      onPress={press}
    />
  );
}
