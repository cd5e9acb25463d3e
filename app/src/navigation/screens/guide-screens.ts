import { SpeciesScreen } from "@/components/animals/species-screen";
import { ShowsScreen } from "@/components/sights/shows-screen";
import { ShowScreen } from "@/components/sights/show-screen";
import { AttractionsScreen } from "@/components/sights/attractions-screen";
import { AttractionScreen } from "@/components/sights/attraction-screen";
import { EventsScreen } from "@/components/events/events-screen";
import { GuideScreen } from "@/components/guide/guide-screen";
import { SubscribeScreen } from "@/components/subscriptions/subscribe-screen";
import { t } from "@/i18n/i18n";
import { documentScreen } from "../on-demand/on-demand";
import { withContent, withConnection } from "../screen-layouts";

export const guideScreens = {
  Species: {
    screen: SpeciesScreen,
    linking: "animals/:id",
    options: { title: t("animals.title") },
    layout: withContent,
  },
  Shows: { screen: ShowsScreen, linking: "shows", options: { title: t("sights.shows") }, layout: withContent },
  Show: { screen: ShowScreen, linking: "shows/:id", options: { title: t("sights.shows") }, layout: withContent },
  Attractions: {
    screen: AttractionsScreen,
    linking: "attractions",
    options: { title: t("sights.attractions") },
    layout: withContent,
  },
  Attraction: {
    screen: AttractionScreen,
    linking: "attractions/:id",
    options: { title: t("sights.attractions") },
    layout: withContent,
  },
  Events: { screen: EventsScreen, linking: "events", options: { title: t("events.title") }, layout: withContent },
  Event: {
    screen: documentScreen("EventScreen"),
    linking: "events/:id",
    options: { title: t("events.title") },
    layout: withContent,
  },
  Guide: { screen: GuideScreen, linking: "guide", options: { title: t("guide.title") }, layout: withContent },
  GuideSection: {
    screen: documentScreen("GuideSectionScreen"),
    linking: "guide/:id",
    options: { title: t("guide.title") },
    layout: withContent,
  },
  About: {
    screen: documentScreen("AboutScreen"),
    linking: "about",
    options: { title: t("guide.about") },
    layout: withContent,
  },
  Subscribe: {
    screen: SubscribeScreen,
    linking: "subscribe",
    options: { title: t("subscriptions.title") },
    layout: withConnection,
  },
};
