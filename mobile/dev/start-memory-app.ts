import { parseTokenResponse } from "@/services/session/oauth";
import { createTokenStorage } from "@/services/session/token-storage";
import { createStores } from "@/stores/stores";

import { createFakeGateways, type FakeGateways } from "./gateways/fake-gateways";
import { createFakeNetwork } from "./gateways/fake-network";
import { createDeviceSession } from "./server/authentication";
import { createFakeSignInBrowser, type FakeSignInBrowser } from "./server/fake-sign-in-browser";
import { createInMemoryServer, type InMemoryServer } from "./server/in-memory-server";
import { getAccount, getCenter } from "./server/state/server-state";

export interface MemoryApp {
  server: InMemoryServer;
  gateways: FakeGateways & { signInBrowser: FakeSignInBrowser };
}

export interface MemoryAppOptions {
  /** The e-mail address of the stored session. With null, the app starts signed out. */
  signedInAs: string | null;
  /** The stored center. A signed-out app without one starts as a fresh installation. */
  tenantId?: string;
}

export function createMemoryApp(): MemoryApp {
  const network = createFakeNetwork();
  const server = createInMemoryServer(network);
  const signInBrowser = createFakeSignInBrowser(server.state);
  const gateways = { ...createFakeGateways({ server, signInBrowser }), network, signInBrowser };
  return { server, gateways };
}

/** Creates a seeded server and a fake device, and stores the session that the app restores. */
export function startMemoryApp({ signedInAs, tenantId }: MemoryAppOptions): MemoryApp {
  const app = createMemoryApp();
  const { state } = app.server;
  const accountId = signedInAs && getAccount(state, signedInAs, tenantId).id;
  // These stores only write to AsyncStorage. The app creates its own and reads it back.
  const stores = createStores();
  stores.center.setState({ center: accountId || tenantId ? getCenter(state, tenantId) : null });
  stores.session.setState({ status: accountId ? "signedIn" : "signedOut", accountId });
  if (accountId) {
    const tokens = parseTokenResponse(JSON.stringify(createDeviceSession(state, accountId)));
    void createTokenStorage(app.gateways.secureStorage).saveTokens(tokens);
  }
  return app;
}
