import type { Center } from "@/types/api";

import { readData } from "../api/api-client";
import { ApiError, hasErrorCode } from "../api/api-error";
import type { CoreServices } from "../core-services";
import { createAuthHeaders } from "./credentials";
import { CLIENT_ID, exchangeCode } from "./oauth";

/** Resolves with no session if the user closes the hosted page or the account is inactive. */
export async function signIn(services: CoreServices, center: Center): Promise<void> {
  try {
    await runAuthorizationFlow(services, center);
  } catch (error) {
    if (!hasErrorCode(error, "inactive")) {
      throw error;
    }
    await services.session.endSession("inactive");
  }
}

async function runAuthorizationFlow(services: CoreServices, center: Center): Promise<void> {
  const { server, signInBrowser } = services.gateways;
  const result = await signInBrowser.authorize({
    authorizationEndpoint: `${server.baseUrl}/oauth/${encodeURIComponent(center.tenantId)}/authorize`,
    clientId: CLIENT_ID,
  });
  if (result.type === "cancelled") {
    return;
  }
  if (result.type === "error") {
    const code = result.description === "inactive" ? "inactive" : "invalid_grant";
    throw new ApiError(code, `The hosted page redirected with error=${result.error}.`);
  }
  const tokens = await exchangeCode(server, result);
  // The account id selects the cache, so /me is read before the session starts.
  const headers = createAuthHeaders(tokens.accessToken, center.id);
  const me = await readData(services.publicApi.GET("/me", { headers }));
  await services.session.startSession(tokens, me);
}
