import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { type AddressInfo, isIPv6 } from "node:net";

import { readListenAddress } from "./address";
import { createApp } from "./app";
import { PACK_FILES } from "./packs";
import { validatePacks } from "./validate-packs";

const SHUTDOWN_TIMEOUT_MS = 5_000;

/** Lets requests in progress finish. The process exits once the last connection has closed. */
function stopServer(server: Server): void {
  server.close();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
}

async function startServer(): Promise<void> {
  const packs = validatePacks(PACK_FILES);
  const server = createServer(createApp(packs)).listen(readListenAddress(process.env));
  await once(server, "listening");
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopServer(server));

  const { address, port } = server.address() as AddressInfo;
  const host = isIPv6(address) ? `[${address}]` : address;
  console.log(`Serving ${packs.length} rule packs at http://${host}:${port}/packs`);
}

startServer().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
