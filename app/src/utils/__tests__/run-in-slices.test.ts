import { runInSlices } from "../run-in-slices";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it("hands the thread back within a frame, however long the work is", async () => {
  let elapsed = 0;
  jest.spyOn(performance, "now").mockImplementation(() => elapsed);
  function* work() {
    for (; elapsed < 300; elapsed++) yield;
    return "planned";
  }

  const result = runInSlices(work());
  const slices = [];
  while (jest.getTimerCount() > 0) {
    const before = elapsed;
    jest.runOnlyPendingTimers();
    await Promise.resolve();
    slices.push(elapsed - before);
  }

  expect(await result).toBe("planned");
  expect(Math.max(...slices)).toBeLessThan(16);
});
