import type { Stores } from "@/stores/stores";

import { ApiError, hasErrorCode } from "../api/api-error";
import type { ServerGateway } from "../gateways/server-gateway";
import { exchangeRefreshToken } from "./oauth";
import type { Session } from "./session";
import type { Tokens, TokenStorage } from "./token-storage";

/** An access token is replaced this long before it expires, so that it outlives a request. */
const EXPIRY_MARGIN_MS = 30_000;

export interface FileSource {
  uri: string;
  headers: Record<string, string>;
}

/** A refused refresh ends the session. Any other failure rejects and keeps it. */
export interface Credentials {
  /** Resolves to an unexpired access token, refreshing it if needed. */
  getAccessToken(): Promise<string>;
  /** Resolves to the successor of a token that the server rejected. Callers share one request. */
  refreshAccessToken(rejectedToken: string): Promise<string>;
  createHeaders(accessToken: string): Record<string, string>;
  /** Resolves to the absolute URL and the headers for a file `path` that the API returned. */
  getFileSource(path: string): Promise<FileSource>;
  /** Rejects with `session_ended`, whatever the outcome, if the session ends during `operation`. */
  runInSession<Result>(operation: () => Promise<Result>): Promise<Result>;
}

export function createCredentials(
  server: ServerGateway,
  stores: Stores,
  tokenStorage: TokenStorage,
  session: Session,
): Credentials {
  const refreshesByToken = new Map<string, Promise<string>>();

  function requireTokens(): Tokens {
    const { tokens } = tokenStorage.store.getState();
    if (!tokens) {
      throw new ApiError("session_ended", "No account is signed in.");
    }
    return tokens;
  }

  function runInSession<Result>(operation: () => Promise<Result>): Promise<Result> {
    const initialState = stores.session.getState();
    return operation().finally(() => {
      if (stores.session.getState() !== initialState) {
        throw new ApiError("session_ended", "The session ended before the response arrived.");
      }
    });
  }

  async function rotateTokens(refreshToken: string): Promise<string> {
    try {
      const tokens = await runInSession(() => exchangeRefreshToken(server, refreshToken));
      await tokenStorage.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasErrorCode(error, "invalid_grant")) {
        await session.endSession("expired");
      } else if (hasErrorCode(error, "inactive")) {
        await session.endSession("inactive");
      }
      throw error;
    } finally {
      refreshesByToken.delete(refreshToken);
    }
  }

  async function refreshAccessToken(rejectedToken: string): Promise<string> {
    const { accessToken, refreshToken } = requireTokens();
    if (accessToken !== rejectedToken) {
      return accessToken;
    }
    const refresh = refreshesByToken.get(refreshToken) ?? rotateTokens(refreshToken);
    refreshesByToken.set(refreshToken, refresh);
    return refresh;
  }

  async function getAccessToken(): Promise<string> {
    await session.restoreSession();
    const { accessToken, expiresAt } = requireTokens();
    const isExpiring = Date.now() >= expiresAt - EXPIRY_MARGIN_MS;
    return isExpiring ? refreshAccessToken(accessToken) : accessToken;
  }

  function createHeaders(accessToken: string): Record<string, string> {
    return createAuthHeaders(accessToken, stores.center.getState().center?.id ?? "");
  }

  async function getFileSource(path: string): Promise<FileSource> {
    return { uri: `${server.baseUrl}${path}`, headers: createHeaders(await getAccessToken()) };
  }

  return { getAccessToken, refreshAccessToken, createHeaders, getFileSource, runInSession };
}

export function createAuthHeaders(accessToken: string, centerId: string): Record<string, string> {
  return { Authorization: `Bearer ${accessToken}`, "X-Center-Id": centerId };
}
