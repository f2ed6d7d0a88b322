import { readFile } from "node:fs/promises";
import path from "node:path";

import { runScenario } from "./scenarios/run-scenario";
import { parseScenarios } from "./scenarios/schema";

async function simulateFile(filePath: string | undefined): Promise<void> {
  if (!filePath) throw new Error("Usage: npm run --silent simulate -- scenarios.json");

  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const bytes = await readFile(path.resolve(process.env.INIT_CWD ?? "", filePath));
  const results = [];
  for (const scenario of parseScenarios(JSON.parse(new TextDecoder().decode(bytes)))) {
    results.push(await runScenario(scenario));
  }
  console.log(JSON.stringify(results, null, 2));
}

simulateFile(process.argv[2]).catch((error: Error) => {
  console.error(error instanceof SyntaxError ? `Invalid JSON: ${error.message}` : error.message);
  process.exitCode = 1;
});
