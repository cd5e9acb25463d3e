import { screen } from "@testing-library/react-native";
import { launchApp, tap } from "../../../../jest/launch-app";

test("the chosen theme outlasts a restart", async () => {
  await launchApp("/more");
  await tap("Dark", "radio");
  await screen.findByRole("radio", { name: "Dark", checked: true });

  await launchApp("/more");
  expect(await screen.findByRole("radio", { name: "Dark" })).toBeChecked();
});
