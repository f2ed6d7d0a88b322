const DEFAULT_PORT = "3000";
const DEFAULT_HOST = "127.0.0.1";
const MAX_PORT = 65_535;

export function readListenAddress(environment: Record<string, string | undefined>) {
  const portText = environment.PORT || DEFAULT_PORT;
  if (!/^\d+$/.test(portText) || Number(portText) > MAX_PORT) {
    throw new Error(`PORT must be an integer from 0 to ${MAX_PORT}, received "${portText}"`);
  }
  return { port: Number(portText), host: environment.HOST || DEFAULT_HOST };
}
