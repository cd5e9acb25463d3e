import { scheduleOn } from "@park/domain/content/content-lookup";
import { findUpcoming } from "@park/domain/schedule/upcoming-items";
import { useTranslation } from "react-i18next";
import { useParkContent } from "@/hooks/content/use-content";
import { useOpenEntry } from "@/hooks/schedule/use-open-entry";
import { useFormat } from "@/hooks/ui/use-format";
import { useOpenTab } from "@/hooks/ui/use-open-tab";
import { useParkNow } from "@/hooks/shell/use-park-now";
import { entryImage, entryPlace } from "@/utils/schedule-text";
import { Button } from "../ui/button";
import { Columns } from "../ui/columns";
import { MutedText } from "../ui/muted-text";
import { Section } from "../ui/section";
import { PictureCard } from "./picture-card";

const SHOW_COUNT = 3;

export function NextShows() {
  const { t } = useTranslation();
  const format = useFormat();
  const openTab = useOpenTab();
  const openEntry = useOpenEntry();
  const content = useParkContent();
  const now = useParkNow();

  const shows = findUpcoming(content, now, ({ type }) => type === "show", SHOW_COUNT);
  const firstDate = shows[0]?.date;
  const hadShows = scheduleOn(content.schedule, now.date).some(({ type, cancelled }) => type === "show" && !cancelled);
  const seeAll = () =>
    openTab({ screen: "Schedule", params: { date: firstDate === now.date ? undefined : firstDate } });

  return (
    <Section title={t("home.nextShows")} action={<Button kind="text" label={t("home.seeAll")} onPress={seeAll} />}>
      {firstDate !== now.date && <MutedText>{t(hadShows ? "home.noMoreShows" : "schedule.noShowsToday")}</MutedText>}
      <Columns>
        {shows.map((show) => (
          <PictureCard
            key={show.id}
            title={show.title}
            when={[show.date !== now.date && format.day(show.date, "monthDay"), format.time(show.start)]
              .filter(Boolean)
              .join(", ")}
            detail={entryPlace(show, content)}
            imageUrl={entryImage(show, content)}
            icon="drama-masks"
            onPress={() => openEntry(show)}
          />
        ))}
      </Columns>
    </Section>
  );
}
