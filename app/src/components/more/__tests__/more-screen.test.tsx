import { screen } from "@testing-library/react-native";
import { network } from "../../../../jest/fakes/fake-network";
import { launchApp, tap } from "../../../../jest/launch-app";

test("the chosen theme outlasts a restart", async () => {
  await launchApp("/more");
  await tap("Dark", "radio");
  await screen.findByRole("radio", { name: "Dark", checked: true });

  await launchApp("/more");
  expect(await screen.findByRole("radio", { name: "Dark" })).toBeChecked();
});

test("the park's policies can be read with no signal", async () => {
  await launchApp("/terms");
  await screen.findByText("Changing your day");

  network.setConnected(false);
  await launchApp("/more");
  await tap("Privacy policy");
  expect(await screen.findByText("When you buy tickets")).toBeOnTheScreen();
});
