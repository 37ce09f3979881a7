import { systemClock } from "./systemClock";

beforeEach(() => jest.useFakeTimers({ now: 5000 }));

test("runs a timer's callback after delayMs", () => {
  const firedAt = [];
  systemClock.setTimer(() => firedAt.push(systemClock.getTimeMs()), 1000);

  jest.runAllTimers();

  expect(firedAt).toEqual([6000]);
});

test("does not run a cancelled timer", () => {
  const callback = jest.fn();
  const cancelTimer = systemClock.setTimer(callback, 1000);

  cancelTimer();
  jest.runAllTimers();

  expect(callback).not.toHaveBeenCalled();
});
