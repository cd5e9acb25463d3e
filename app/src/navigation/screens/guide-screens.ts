import { SpeciesScreen } from "@/components/animals/species-screen";
import { ShowsScreen } from "@/components/sights/shows-screen";
import { ShowScreen } from "@/components/sights/show-screen";
import { AttractionsScreen } from "@/components/sights/attractions-screen";
import { AttractionScreen } from "@/components/sights/attraction-screen";
import { EventsScreen } from "@/components/events/events-screen";
import { GuideScreen } from "@/components/guide/guide-screen";
import { SubscribeScreen } from "@/components/subscriptions/subscribe-screen";
import { documentScreen } from "../on-demand/on-demand";
import { withContent, withConnection } from "../screen-layouts";
import { titled } from "../titled";

export const guideScreens = {
  Species: {
    screen: SpeciesScreen,
    linking: "animals/:id",
    options: titled("animals.title"),
    layout: withContent,
  },
  Shows: { screen: ShowsScreen, linking: "shows", options: titled("sights.shows"), layout: withContent },
  Show: { screen: ShowScreen, linking: "shows/:id", options: titled("sights.shows"), layout: withContent },
  Attractions: {
    screen: AttractionsScreen,
    linking: "attractions",
    options: titled("sights.attractions"),
    layout: withContent,
  },
  Attraction: {
    screen: AttractionScreen,
    linking: "attractions/:id",
    options: titled("sights.attractions"),
    layout: withContent,
  },
  Events: { screen: EventsScreen, linking: "events", options: titled("events.title"), layout: withContent },
  Event: {
    screen: documentScreen("EventScreen"),
    linking: "events/:id",
    options: titled("events.title"),
    layout: withContent,
  },
  Guide: { screen: GuideScreen, linking: "guide", options: titled("guide.title"), layout: withContent },
  GuideSection: {
    screen: documentScreen("GuideSectionScreen"),
    linking: "guide/:id",
    options: titled("guide.title"),
    layout: withContent,
  },
  About: {
    screen: documentScreen("AboutScreen"),
    linking: "about",
    options: titled("guide.about"),
    layout: withContent,
  },
  Privacy: {
    screen: documentScreen("PrivacyScreen"),
    linking: "privacy",
    options: titled("policies.privacy"),
    layout: withContent,
  },
  Terms: {
    screen: documentScreen("TermsScreen"),
    linking: "terms",
    options: titled("policies.terms"),
    layout: withContent,
  },
  Subscribe: {
    screen: SubscribeScreen,
    linking: "subscribe",
    options: titled("subscriptions.title"),
    layout: withConnection,
  },
};
