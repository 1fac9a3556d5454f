import { restoreStores, type SessionState, type Stores } from "@/stores/stores";
import type { Me } from "@/types/api";

import type { AccountCache } from "../cache/account-cache";
import type { Gateways } from "../gateways/gateways";
import { enqueueRevocation, flushRevocations } from "./revocation-queue";
import type { Tokens, TokenStorage } from "./token-storage";

type EraseListener = (accountId: string) => Promise<void> | void;

export interface Session {
  /** Loads the stores, the tokens and the cache. Later calls share the first successful one. */
  restoreSession(): Promise<void>;
  startSession(tokens: Tokens, me: Me): Promise<void>;
  /** Every status except `expired` also erases the account's data from the device. */
  endSession(status: Exclude<SessionState["status"], "signedIn">): Promise<void>;
  signOut(): Promise<void>;
  changeCenter(): Promise<void>;
  /** Adds a step to the erasure. The cache, files and reminders are already covered. */
  onErase(listener: EraseListener): void;
}

export function createSession(
  gateways: Gateways,
  stores: Stores,
  tokenStorage: TokenStorage,
  cache: AccountCache,
): Session {
  const eraseListeners: EraseListener[] = [
    () => cache.eraseCache(),
    () => gateways.files.deleteAllFiles(),
    () => gateways.push.clearAll(),
  ];
  let restoration: Promise<void> | null = null;

  async function eraseAccountData(): Promise<void> {
    const { accountId } = stores.session.getState();
    if (accountId === null) {
      return;
    }
    stores.activeStudent.setState({ studentId: null });
    stores.returnUrl.setState({ url: null });
    const results = await Promise.allSettled(eraseListeners.map(async (erase) => erase(accountId)));
    // After a failed step or a crash, accountId remains and the next launch repeats the erasure.
    if (results.every((result) => result.status === "fulfilled")) {
      stores.session.setState({ accountId: null });
    }
  }

  async function loadStoredSession(): Promise<void> {
    await Promise.all([restoreStores(stores), tokenStorage.restoreTokens()]);
    const { status, accountId } = stores.session.getState();
    const { center } = stores.center.getState();
    if (status !== "signedIn") {
      // Also removes tokens that the iOS keychain kept from a previous installation.
      await endSession(status);
    } else if (accountId && center && tokenStorage.store.getState().tokens) {
      await cache.openCache(center.id, accountId);
    } else {
      // A device backup restores AsyncStorage without secure storage.
      await endSession("expired");
    }
  }

  function restoreSession(): Promise<void> {
    restoration ??= loadStoredSession().catch((error: unknown) => {
      restoration = null;
      throw error;
    });
    return restoration;
  }

  async function startSession(tokens: Tokens, me: Me): Promise<void> {
    if (stores.session.getState().accountId !== me.account.id) {
      await eraseAccountData();
    }
    await cache.openCache(me.center.id, me.account.id);
    cache.setMe(me);
    await tokenStorage.saveTokens(tokens);
    stores.session.setState({ status: "signedIn", accountId: me.account.id });
  }

  const endSession: Session["endSession"] = async (status) => {
    stores.session.setState({ status });
    await Promise.all([tokenStorage.removeTokens(), status !== "expired" && eraseAccountData()]);
  };

  async function signOut(): Promise<void> {
    const { tokens } = tokenStorage.store.getState();
    await endSession("signedOut");
    if (tokens) {
      await enqueueRevocation(gateways, tokens.refreshToken);
      void flushRevocations(gateways);
    }
  }

  function changeCenter(): Promise<void> {
    stores.center.setState({ center: null });
    return signOut();
  }

  function onErase(listener: EraseListener): void {
    eraseListeners.push(listener);
  }

  return { restoreSession, startSession, endSession, signOut, changeCenter, onErase };
}
