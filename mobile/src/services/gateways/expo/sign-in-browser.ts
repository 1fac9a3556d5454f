import { AuthRequest, makeRedirectUri } from "expo-auth-session";

import type { SignInBrowserGateway } from "../sign-in-browser-gateway";

export const signInBrowserGateway: SignInBrowserGateway = {
  async authorize({ authorizationEndpoint, clientId }) {
    const redirectUri = makeRedirectUri({
      native: "app.slopeday:/oauth-callback",
      path: "oauth-callback",
    });
    const request = new AuthRequest({ clientId, redirectUri, usePKCE: true });
    // The hosted page keeps no login, and an ephemeral session skips the consent alert on iOS.
    const result = await request.promptAsync(
      { authorizationEndpoint },
      { preferEphemeralSession: true },
    );
    if (result.type !== "success" && result.type !== "error") return { type: "cancelled" };

    const { code, error_description: description = null } = result.params;
    const { codeVerifier } = request;
    if (result.type === "error" || !code || !codeVerifier) {
      return { type: "error", error: result.error?.code ?? "missing_code", description };
    }
    return { type: "success", code, codeVerifier, redirectUri };
  },
};
