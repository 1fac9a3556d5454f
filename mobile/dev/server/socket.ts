import type { ServerGateway } from "@/services/gateways/server-gateway";

import type { FakeNetwork } from "../gateways/fake-network";
import type { ServerState } from "./state/server-state";

export type SocketServer = Pick<ServerGateway, "openSocket">;

export function createSocketServer(_state: ServerState, _network: FakeNetwork): SocketServer {
  return { openSocket: () => ({ send: () => undefined, close: () => undefined }) };
}
