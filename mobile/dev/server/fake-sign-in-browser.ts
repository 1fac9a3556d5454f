import type { SignInBrowserGateway } from "@/services/gateways/sign-in-browser-gateway";

import { GUARDIAN_EMAIL } from "./state/accounts";
import { getAccount, type ServerState } from "./state/server-state";

export interface FakeSignInBrowser extends SignInBrowserGateway {
  /** The account that signs in on the hosted page. With null, the user closes the page. */
  setEmail(email: string | null): void;
}

export function createFakeSignInBrowser(state: ServerState): FakeSignInBrowser {
  let email: string | null = GUARDIAN_EMAIL;
  return {
    setEmail(value) {
      email = value;
    },
    async authorize({ authorizationEndpoint }) {
      if (email === null) {
        return { type: "cancelled" };
      }
      const tenantId = authorizationEndpoint.split("/").at(-2);
      const account = getAccount(state, email, tenantId);
      if (account.status !== "active") {
        return { type: "error", error: "access_denied", description: "inactive" };
      }
      const code = `code-${state.createId()}`;
      state.authorizationCodes.set(code, account.id);
      return {
        type: "success",
        code,
        codeVerifier: "verifier",
        redirectUri: "app.slopeday:/oauth-callback",
      };
    },
  };
}
