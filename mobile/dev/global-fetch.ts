import type { ServerGateway } from "@/services/gateways/server-gateway";

/** In a browser, expo-image loads a protected image with the global `fetch`, not the gateway's. */
export function routeGlobalFetch(server: ServerGateway): void {
  const fetchFromNetwork = globalThis.fetch;
  globalThis.fetch = (input, init) =>
    typeof input === "string" && input.startsWith(server.baseUrl)
      ? server.fetch(new Request(input, init))
      : fetchFromNetwork(input, init);
}
