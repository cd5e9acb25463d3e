import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { createStore, Provider } from "jotai";
import { BackHandler } from "react-native";
import { MD3LightTheme, PaperProvider } from "react-native-paper";
import { askAtom } from "@/atoms/feedback-atoms";
import "@/i18n/i18n";
import { ConfirmDialog } from "../confirm-dialog";

const QUESTION = { title: "Buy them again?", confirmLabel: "Buy again", cancelLabel: "Show my tickets" };
const button = (name) => screen.getByRole("button", { name });
const backListeners = jest.spyOn(BackHandler, "addEventListener");

async function ask(question) {
  const store = createStore();
  const answer = store.set(askAtom, question);
  render(
    <Provider store={store}>
      <PaperProvider>
        <ConfirmDialog />
      </PaperProvider>
    </Provider>,
  );
  await screen.findByText(question.title);
  return { answer, store };
}

it.each([
  ["its confirm button", "confirmed", () => fireEvent.press(button("Buy again"))],
  ["its cancel button", "cancelled", () => fireEvent.press(button("Show my tickets"))],
  [
    "a tap outside",
    "dismissed",
    () => fireEvent.press(screen.getByLabelText("Close", { includeHiddenElements: true })),
  ],
  ["Back", "dismissed", () => backListeners.mock.lastCall[1]()],
  ["another question", "dismissed", (store) => store.set(askAtom, { ...QUESTION, title: "Leave?" })],
])("a question closed by %s is %s", async (_way, expected, close) => {
  const { answer, store } = await ask({ ...QUESTION, safeChoiceFirst: true });
  await act(async () => void close(store));
  expect(await answer).toBe(expected);
  expect(screen.queryByText(QUESTION.title)).toBeNull();
});

it.each([
  [false, "Buy again", "Show my tickets"],
  [true, "Show my tickets", "Buy again"],
])("with safeChoiceFirst %s, the filled button is %s", async (safeChoiceFirst, filled, quiet) => {
  await ask({ ...QUESTION, safeChoiceFirst });
  expect(button(filled)).toHaveStyle({ backgroundColor: MD3LightTheme.colors.primary });
  expect(button(quiet)).toHaveStyle({ backgroundColor: "transparent" });
});
