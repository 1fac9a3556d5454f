import { z } from "zod";

import { ApiError } from "../api/api-error";
import { sendRequest } from "../api/send-request";
import type { ServerGateway } from "../gateways/server-gateway";
import { parseJson } from "../parse-json";
import type { Tokens } from "./token-storage";

export const CLIENT_ID = "slopeday-mobile";

const tokenResponseSchema = z.object({
  access_token: z.string(),
  refresh_token: z.string(),
  expires_in: z.number(),
});

export function exchangeCode(
  server: ServerGateway,
  grant: { code: string; codeVerifier: string; redirectUri: string },
): Promise<Tokens> {
  return requestTokens(server, {
    grant_type: "authorization_code",
    code: grant.code,
    code_verifier: grant.codeVerifier,
    redirect_uri: grant.redirectUri,
  });
}

export function exchangeRefreshToken(server: ServerGateway, refreshToken: string): Promise<Tokens> {
  return requestTokens(server, { grant_type: "refresh_token", refresh_token: refreshToken });
}

export async function revokeToken(server: ServerGateway, token: string): Promise<void> {
  await postForm(server, "/oauth/revoke", { token });
}

// expo-auth-session's token requests have no timeout and ignore the HTTP status.
async function requestTokens(
  server: ServerGateway,
  fields: Record<string, string>,
): Promise<Tokens> {
  const response = await postForm(server, "/oauth/token", fields);
  return parseTokenResponse(await response.text());
}

export function parseTokenResponse(bodyText: string): Tokens {
  const body = parseJson(bodyText, tokenResponseSchema);
  if (!body) {
    throw new ApiError("invalid_response", "The token response lacks a required field.");
  }
  return {
    accessToken: body.access_token,
    refreshToken: body.refresh_token,
    expiresAt: Date.now() + body.expires_in * 1000,
  };
}

function postForm(
  server: ServerGateway,
  path: string,
  fields: Record<string, string>,
): Promise<Response> {
  const request = new Request(`${server.baseUrl}${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/x-www-form-urlencoded" },
    body: new URLSearchParams({ ...fields, client_id: CLIENT_ID }).toString(),
  });
  return sendRequest(server, request);
}
