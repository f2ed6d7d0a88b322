import { expect, it, vi } from "vitest";
import { millisecondsInDay } from "date-fns/constants";

import { buildEventAt, buildEvents, START_MS, startTestApp } from "@/tests/support/storage-device";

async function startWithEvents(events: ReturnType<typeof buildEvents>) {
  const app = await startTestApp();
  await app.database.appendEvents(events);
  const { getState } = app.stores.history;
  const waitUntilComplete = () =>
    vi.waitUntil(() => getState().isComplete, { interval: 1, timeout: 30_000 });
  return { ...app, getState, waitUntilComplete };
}

it("is ready with the newest events before the rest have loaded", async () => {
  const events = buildEvents(1_000);
  const { getState } = await startWithEvents(events);

  await getState().loadEvents();

  expect(getState()).toMatchObject({
    status: "ready",
    isComplete: false,
    events: events.slice(900).reverse(),
  });
});

it("lists every event once, including a call logged during the load", async () => {
  const events = buildEvents(1_000);
  const newEvent = buildEventAt(START_MS + 1);
  const { database, getState, waitUntilComplete } = await startWithEvents(events);

  await Promise.all([database.recordCall(newEvent, null), getState().loadEvents()]);
  await waitUntilComplete();

  expect(getState().events).toEqual([...events, newEvent].reverse());
});

it("orders events by time after the clock was set back", async () => {
  const { database, getState } = await startWithEvents([buildEventAt(START_MS, { id: "later" })]);
  await getState().loadEvents();

  await database.recordCall(buildEventAt(START_MS - millisecondsInDay, { id: "earlier" }), null);

  expect(getState().events).toMatchObject([{ id: "later" }, { id: "earlier" }]);
});

it("drops events that a purge removes during the load", async () => {
  const recentEvents = buildEvents(50);
  const oldEvents = buildEvents(900, START_MS - 40 * millisecondsInDay);
  const { database, getState, waitUntilComplete } = await startWithEvents([
    ...oldEvents,
    ...recentEvents,
  ]);
  await getState().loadEvents();

  await database.updateSettings({ retentionDays: 30 });
  await waitUntilComplete();

  expect(getState().events).toEqual(recentEvents.reverse());
});

it("stays empty when the history is cleared during the load", async () => {
  const { getState } = await startWithEvents(buildEvents(1_000));

  await Promise.all([getState().loadEvents(), getState().clearHistory()]);

  expect(getState()).toMatchObject({ status: "ready", isComplete: true, events: [] });
});

it("loads again after a failed read", async () => {
  const { device, getState } = await startWithEvents(buildEvents(2));
  vi.spyOn(device.storage, "multiGet").mockRejectedValueOnce(new Error("disk I/O error"));
  await getState().loadEvents();
  expect(getState().status).toBe("error");

  await getState().loadEvents();

  expect(getState().events).toHaveLength(2);
});
