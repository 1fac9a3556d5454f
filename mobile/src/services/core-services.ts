import type { QueryClient } from "@tanstack/react-query";

import { createStores, type Stores } from "@/stores/stores";

import { type ApiClient, createApiClient, createPublicApiClient } from "./api/api-client";
import { hasErrorCode } from "./api/api-error";
import { createAccountCache } from "./cache/account-cache";
import { createQueryClient, invalidateRoots } from "./cache/query-client";
import { queryRoots } from "./cache/query-roots";
import type { Gateways } from "./gateways/gateways";
import { createCredentials, type Credentials } from "./session/credentials";
import { createSession, type Session } from "./session/session";
import { createTokenStorage, type TokenStorage } from "./session/token-storage";

/** What every feature builds on. None of it needs a React tree. */
export interface CoreServices {
  gateways: Gateways;
  stores: Stores;
  queryClient: QueryClient;
  tokenStorage: TokenStorage;
  session: Session;
  credentials: Credentials;
  api: ApiClient;
  /** Sends no credentials. */
  publicApi: ApiClient;
}

export function createCoreServices(gateways: Gateways): CoreServices {
  const stores = createStores();
  const queryClient = createQueryClient();
  const tokenStorage = createTokenStorage(gateways.secureStorage);
  const session = createSession(gateways, stores, tokenStorage, createAccountCache(queryClient));
  const credentials = createCredentials(gateways.server, stores, tokenStorage, session);

  function handleApiError(error: unknown): void {
    if (hasErrorCode(error, "inactive")) {
      void session.endSession("inactive");
    } else if (hasErrorCode(error, "feature_disabled")) {
      void invalidateRoots(queryClient, queryRoots.me);
    }
  }

  const api = createApiClient(gateways.server, credentials, handleApiError);
  const publicApi = createPublicApiClient(gateways.server);
  return { gateways, stores, queryClient, tokenStorage, session, credentials, api, publicApi };
}
