import { setImmediate } from "node:timers/promises";
import { createSerialQueue } from "./serialQueue";

test("starts a task only after the previous one has finished", async () => {
  const enqueue = createSerialQueue();
  const events = [];

  enqueue(() => setImmediate().then(() => events.push("first")));
  await enqueue(async () => events.push("second"));

  expect(events).toEqual(["first", "second"]);
});

test("runs the next task after a rejection", async () => {
  const enqueue = createSerialQueue();

  enqueue(() => Promise.reject(new Error("task failed"))).catch(() => undefined);

  await expect(enqueue(async () => 2)).resolves.toBe(2);
});
