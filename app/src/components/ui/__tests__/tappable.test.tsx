import { act, fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { Provider } from "jotai";
import { TapShield } from "../../shell/tap-shield";
import { Button } from "../button";
import { Tappable } from "../tappable";

beforeEach(() => jest.useFakeTimers());

const inApp = (controls) => (
  <Provider>
    {controls}
    <TapShield />
  </Provider>
);
const control = (name) => screen.getByRole("button", { name });
const tap = (name, pageX = 100) => fireEvent.press(control(name), { nativeEvent: { pageX, pageY: 300 } });
const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

it("gives no second tap to a button that has changed its label or stopped being busy", async () => {
  const pay = jest.fn();
  render(inApp(<Button label="Pay $75" busy onPress={pay} />));
  tap("Pay $75");
  screen.rerender(inApp(<Button label="Pay $95" onPress={pay} />));
  await wait(400);
  tap("Pay $95", 120);
  expect(pay).not.toHaveBeenCalled();

  await wait(100);
  tap("Pay $95");
  expect(pay).toHaveBeenCalledTimes(1);
});

it("takes a quick tap on the next control, and a press by keyboard or screen reader", async () => {
  const next = jest.fn();
  render(inApp(["First", "Next"].map((label) => <Tappable key={label} label={label} onPress={() => next(label)} />)));
  tap("First");
  tap("Next", 144);
  await userEvent.press(control("Next"));
  expect(next.mock.calls.flat()).toEqual(["First", "Next", "Next"]);
});

it("counts every tap on a stepper, unless it has just appeared under the finger", async () => {
  const add = jest.fn(() => new Promise(() => {}));
  render(
    inApp(
      <>
        <Tappable label="Buy" />
        <Tappable repeatable label="Add" onPress={add} />
      </>,
    ),
  );
  tap("Buy");
  tap("Add");
  await wait(500);
  ["Add", "Add", "Add"].forEach((name) => tap(name));
  expect(add).toHaveBeenCalledTimes(3);
});

it("runs a button's action once at a time, but lets its next meaning through", async () => {
  const start = jest.fn(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  const stop = jest.fn();
  render(inApp(<Button label="Start" onPress={start} />));
  fireEvent.press(control("Start"));
  fireEvent.press(control("Start"));
  screen.rerender(inApp(<Button label="Stop" onPress={stop} />));
  fireEvent.press(control("Stop"));
  expect([start.mock.calls.length, stop.mock.calls.length]).toEqual([1, 1]);

  await wait(5000);
  screen.rerender(inApp(<Button label="Start" onPress={start} />));
  fireEvent.press(control("Start"));
  expect(start).toHaveBeenCalledTimes(2);
});
