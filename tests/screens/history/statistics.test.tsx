import { screen } from "@testing-library/react-native";

import { renderApp } from "@/tests/screens/support/render-app";
import { buildCallEvent } from "@/tests/support/builders";

function renderWithEvents(route, events) {
  return renderApp({ route, seed: ({ services }) => services.database.appendEvents(events) });
}

it("counts blocked and rejected calls on the seven-day card", async () => {
  const events = ["blocked", "rejected", "silenced"].map((outcome) => buildCallEvent({ outcome }));

  await renderWithEvents("/history", events);

  expect(await screen.findByLabelText(/^Stopped per day: .* 2$/)).toBeOnTheScreen();
});

it("shows a call's decision time in its details", async () => {
  const event = buildCallEvent({ decisionTimeMs: 42 });

  await renderWithEvents(`/call/${event.id}`, [event]);

  expect(await screen.findByText("Decided in 42 ms")).toBeOnTheScreen();
});
