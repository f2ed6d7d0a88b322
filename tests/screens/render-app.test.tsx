import { screen } from "expo-router/testing-library";

import { loadSampleData } from "@/dev/sample-data";
import { renderApp } from "@/tests/screens/support/render-app";

it("starts the app at a route with sample data", async () => {
  await renderApp({ route: "/history", seed: loadSampleData });

  expect(screen.getByRole("heading", { name: "History" })).toBeOnTheScreen();
});
