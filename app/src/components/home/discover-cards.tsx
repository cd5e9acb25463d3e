import { eventsFrom } from "@park/domain/content/event-days";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { useFormat } from "@/hooks/ui/use-format";
import { Columns } from "../ui/columns";
import { Section } from "../ui/section";
import { PictureCard } from "./picture-card";

export function DiscoverCards() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { events, attractions } = useParkContent();
  const today = useParkNow().date;
  const [event] = eventsFrom(events, today);
  if (!event && attractions.length === 0) return null;

  return (
    <Section title={t("more.discover")}>
      <Columns>
        {event && (
          <PictureCard
            title={event.title}
            detail={
              event.startDate <= today
                ? t("home.eventOn")
                : t("home.eventComing", { day: format.date(event.startDate, "monthDay") })
            }
            imageUrl={event.imageUrl}
            icon="calendar-star"
            onPress={() => navigation.navigate("Event", { id: event.id })}
          />
        )}
        {attractions.length > 0 && (
          <PictureCard
            title={t("sights.attractions")}
            detail={t("home.attractionCount", { count: attractions.length })}
            imageUrl={attractions.find(({ imageUrl }) => imageUrl)?.imageUrl}
            icon="ferris-wheel"
            onPress={() => navigation.navigate("Attractions")}
          />
        )}
      </Columns>
    </Section>
  );
}
