import { render, screen, userEvent } from "@testing-library/react-native";
import { PaperProvider } from "react-native-paper";
import { FONT } from "@/constants/fonts";
import { THEMES } from "@/constants/theme";
import { launchApp, tap } from "../../../../jest/launch-app";
import { RichText } from "../rich-text";

// The entry that Metro gives phones. Only its automatic JSX runtime shows the loss of `defaultProps`.
jest.mock("react-native-render-html", () => jest.requireActual("react-native-render-html/src"));

function renderRichText(html: string) {
  render(
    <PaperProvider theme={THEMES.dark.paper}>
      <RichText html={html} />
    </PaperProvider>,
  );
}

test("rich text keeps its headings, bold and italics, in the theme's colors", () => {
  renderRichText("<h2>Hours</h2><p><strong>Open</strong> <em>daily</em></p>");
  const color = THEMES.dark.paper.colors.onSurface;
  expect(screen.getByText("Hours")).toHaveStyle({ fontFamily: FONT.semibold, fontSize: 16, color });
  expect(screen.getByText("Open")).toHaveStyle({ fontFamily: FONT.semibold, fontWeight: "400" });
  expect(screen.getByText("daily")).toHaveStyle({ fontFamily: FONT.regular, fontStyle: "italic" });
});

test("rich text shows only the park's own pictures and opens only ordinary links", async () => {
  const openURL = jest.spyOn(jest.requireMock("expo-linking"), "openURL").mockResolvedValue(true);
  renderRichText(
    `<img src="/content/images/owl.webp" alt="Owl"><img src="https://example.com/x.png" alt="Remote">
     <p><a href="file:///x">File</a></p><p><a href="tel:555">Call</a></p>`,
  );
  expect(screen.getByLabelText("Owl")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Remote")).toBeNull();

  await userEvent.press(screen.getByText("File"));
  await userEvent.press(screen.getByText("Call"));
  expect(openURL.mock.calls).toEqual([["tel:555"]]);
});

test("a species with no place says so, and an unknown one is gone", async () => {
  await launchApp("/animals/indian-peafowl");
  expect(await screen.findByText("No fixed place on the map")).toBeOnTheScreen();
  expect(screen.getByText("Least concern")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Find on map" })).toBeDisabled();

  await launchApp("/animals/unicorn");
  expect(await screen.findByText("This is no longer listed")).toBeOnTheScreen();
});

test("a show lists today's times, or says that it has none and when it is next on", async () => {
  await launchApp("/shows");
  await tap(/Today at 11:30\sAM, 3:15\sPM/);
  expect(await screen.findByRole("checkbox", { name: /3:15\sPM/ })).not.toBeChecked();

  await launchApp("/shows/puppet-tales");
  expect(await screen.findByText("No shows today")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Saturday, March 13" })).toBeOnTheScreen();
});

test("an attraction is listed with what it is near and opens on its accessibility notes", async () => {
  await launchApp("/attractions");
  await tap(/^Lookout Tower, Near /);
  expect(await screen.findByText("Accessibility")).toBeOnTheScreen();
});
