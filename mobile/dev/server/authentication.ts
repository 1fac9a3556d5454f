import type { Account } from "@/types/api";

import { HttpError } from "./http";
import type { ServerState } from "./state/server-state";

const ACCESS_TOKEN_LIFETIME_SECONDS = 15 * 60;

/** One device's sign-in. */
export interface DeviceSession {
  accountId: string;
  accessTokens: string[];
  /** The newest token, and its predecessor until the newest has been used. */
  refreshTokens: string[];
}

export interface TokenReply {
  access_token: string;
  refresh_token: string;
  token_type: "Bearer";
  expires_in: number;
}

export function createDeviceSession(state: ServerState, accountId: string): TokenReply {
  const session: DeviceSession = { accountId, accessTokens: [], refreshTokens: [] };
  state.deviceSessions.push(session);
  return issueTokens(state, session);
}

export function issueTokens(state: ServerState, session: DeviceSession): TokenReply {
  const tokenId = state.createId();
  const reply: TokenReply = {
    access_token: `access-${tokenId}`,
    refresh_token: `refresh-${tokenId}`,
    token_type: "Bearer",
    expires_in: ACCESS_TOKEN_LIFETIME_SECONDS,
  };
  session.accessTokens.push(reply.access_token);
  session.refreshTokens.push(reply.refresh_token);
  return reply;
}

export function authenticateToken(state: ServerState, accessToken: string): Account {
  const session = state.deviceSessions.find(({ accessTokens }) =>
    accessTokens.includes(accessToken),
  );
  const account = state.accounts.find(({ id }) => id === session?.accountId);
  if (!account) {
    throw new HttpError(401, "not_authenticated");
  }
  if (account.status !== "active") {
    throw new HttpError(403, "inactive");
  }
  return account;
}

export function authenticateRequest(state: ServerState, headers: Headers): Account {
  const accessToken = headers.get("Authorization")?.replace("Bearer ", "") ?? "";
  const account = authenticateToken(state, accessToken);
  if (headers.get("X-Center-Id") !== account.centerId) {
    throw new HttpError(403, "wrong_center");
  }
  return account;
}
