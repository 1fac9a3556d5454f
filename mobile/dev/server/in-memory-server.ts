import type { ServerGateway } from "@/services/gateways/server-gateway";
import type { Feature, paths } from "@/types/api";

import type { FakeNetwork } from "../gateways/fake-network";
import { applyFault, type Fault, rejectOnAbort } from "./faults";
import { HttpError, requireRow } from "./http";
import { findRoute, type PublicContext } from "./route";
import { accountsRoutes } from "./routes/accounts";
import { billingRoutes } from "./routes/billing";
import { bookingRoutes } from "./routes/booking";
import { lessonsRoutes } from "./routes/lessons";
import { messagingRoutes } from "./routes/messaging";
import { notificationsRoutes } from "./routes/notifications";
import { oauthRoutes } from "./routes/oauth";
import { createSocketServer, type SocketServer } from "./socket";
import { createServerState, type ServerState } from "./state/server-state";

const ROUTES = [
  ...oauthRoutes,
  ...accountsRoutes,
  ...lessonsRoutes,
  ...bookingRoutes,
  ...billingRoutes,
  ...messagingRoutes,
  ...notificationsRoutes,
];

type RouteName =
  `${"GET" | "POST" | "PUT" | "PATCH" | "DELETE"} ${keyof paths | "/oauth/token" | "/oauth/revoke"}`;

export interface RecordedRequest extends Omit<PublicContext, "state"> {
  routeName: string;
}

export interface InMemoryServer extends ServerGateway {
  state: ServerState;
  sockets: SocketServer;
  /** The requests that arrived, oldest first. */
  getRequests(routeName?: RouteName): RecordedRequest[];
  /** `*` matches every route. The oldest matching fault applies. */
  addFault(routeName: RouteName | "*", fault: Fault): void;
  /** Holds replies until the returned function is called. */
  holdReplies(routeName: RouteName | "*", options?: Pick<Fault, "times">): () => void;
  clearFaults(): void;
  /** The next request gets 401, and its refresh succeeds. */
  expireAccessTokens(): void;
  /** The next request gets 401, and its refresh is refused. */
  expireSessions(): void;
  /** Applies to every center. */
  disableFeatures(...features: Feature[]): void;
}

/** No request arrives while `network` is offline. */
export function createInMemoryServer(network: FakeNetwork): InMemoryServer {
  const state = createServerState();
  const sockets = createSocketServer(state, network);
  const requests: RecordedRequest[] = [];
  let faults: (Fault & { routeName: string; times: number })[] = [];

  function consumeFault(routeName: string): Fault {
    const fault = faults.find(
      (entry) => entry.times > 0 && [routeName, "*"].includes(entry.routeName),
    );
    if (fault) {
      fault.times -= 1;
    }
    return fault ?? {};
  }

  async function handleRequest(request: Request): Promise<Response> {
    if (!network.isOnline()) {
      throw new TypeError("The network is offline.");
    }
    const { pathname, searchParams: query } = new URL(request.url);
    const match = findRoute(ROUTES, request.method, pathname);
    const routeName = match?.route.name ?? `${request.method} ${pathname}`;
    const input = {
      id: match?.id ?? "",
      query,
      headers: request.headers,
      body: await parseBody(request),
    };
    requests.push({ routeName, ...input });
    return applyFault(consumeFault(routeName), async () => {
      try {
        return await requireRow(match).route.handle({ state, ...input });
      } catch (error) {
        if (error instanceof HttpError) {
          return error.toResponse();
        }
        // Logged so that a handler's bug fails the test instead of passing as an outage.
        console.error(error);
        return new HttpError(500, "server_error").toResponse();
      }
    });
  }

  return {
    baseUrl: "https://api.slopeday.invalid",
    fetch: (request) => Promise.race([handleRequest(request), rejectOnAbort(request.signal)]),
    openSocket: (url, listeners) => sockets.openSocket(url, listeners),
    state,
    sockets,
    getRequests: (name) => requests.filter(({ routeName }) => !name || routeName === name),
    addFault(routeName, fault) {
      faults.push({ times: Infinity, ...fault, routeName });
    },
    holdReplies(routeName, options) {
      let release = (): void => undefined;
      const holdUntil = new Promise<void>((resolve) => (release = resolve));
      faults.push({ times: Infinity, ...options, routeName, holdUntil });
      return release;
    },
    clearFaults() {
      faults = [];
    },
    expireAccessTokens() {
      state.deviceSessions.forEach((session) => (session.accessTokens = []));
    },
    expireSessions() {
      state.deviceSessions = [];
    },
    disableFeatures(...features) {
      for (const center of state.centers) {
        center.features = center.features.filter((feature) => !features.includes(feature));
      }
    },
  };
}

async function parseBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get("Content-Type");
  if (contentType === null) {
    return undefined;
  }
  if (contentType.includes("json")) {
    return request.json();
  }
  const isMultipart = contentType.includes("multipart");
  // React Native's FormData type omits the iterator that browsers and Node provide.
  const fields: unknown = isMultipart
    ? await request.formData()
    : new URLSearchParams(await request.text());
  return Object.fromEntries(fields as Iterable<[string, unknown]>);
}
