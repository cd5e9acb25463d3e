import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { themeChoiceAtom, themeChoiceSchema } from "@/atoms/theme-atoms";
import { useReportedSave } from "@/hooks/ui/use-feedback";
import { PolicyLinks } from "../policies/policy-links";
import { IconTile } from "../ui/icon-tile";
import { RowCard } from "../ui/row-card";
import { Screen } from "../ui/screen";
import { Section } from "../ui/section";
import { SegmentedControl } from "../ui/segmented-control";

const MENU = [
  {
    heading: "visit",
    tone: "primary",
    rows: [
      { label: "tickets", icon: "ticket-outline", screen: "Tickets" },
      { label: "myTickets", icon: "qrcode", screen: "MyTickets" },
      { label: "parking", icon: "car-outline", screen: "Parking" },
      { label: "booth", icon: "camera-outline", screen: "Booth" },
      { label: "recap", icon: "image-multiple-outline", screen: "Recap" },
    ],
  },
  {
    heading: "discover",
    tone: "accent",
    rows: [
      { label: "shows", icon: "drama-masks", screen: "Shows" },
      { label: "attractions", icon: "ferris-wheel", screen: "Attractions" },
      { label: "events", icon: "calendar-star", screen: "Events" },
      { label: "guide", icon: "book-open-outline", screen: "Guide" },
    ],
  },
  {
    heading: "stayInTouch",
    tone: "sand",
    rows: [
      { label: "social", icon: "account-group-outline", screen: "Social" },
      { label: "subscribe", icon: "email-outline", screen: "Subscribe" },
      { label: "about", icon: "information-outline", screen: "About" },
    ],
  },
] as const;

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const report = useReportedSave();
  const [theme = "system", setTheme] = useAtom(themeChoiceAtom);

  return (
    <Screen>
      {MENU.map(({ heading, tone, rows }) => (
        <Section key={heading} title={t(`more.${heading}`)}>
          {rows.map(({ label, icon, screen }) => (
            <RowCard
              key={label}
              title={t(`more.${label}`)}
              leading={<IconTile icon={icon} tone={tone} size={36} />}
              onPress={() => navigation.navigate(screen)}
            />
          ))}
        </Section>
      ))}
      <Section title={t("more.appearance")}>
        <SegmentedControl
          label={t("more.appearance")}
          options={themeChoiceSchema.options.map((value) => ({ value, label: t(`more.theme.${value}`) }))}
          value={theme}
          onChange={(choice) => void report(setTheme(choice))}
        />
      </Section>
      <PolicyLinks />
    </Screen>
  );
}
