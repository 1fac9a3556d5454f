import { focusManager } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand";

import { combineCleanups } from "@/lib/cleanups";
import { createEmitter } from "@/lib/emitter";

import { invalidateRoots } from "../cache/query-client";
import { queryRoots } from "../cache/query-roots";
import type { CoreServices } from "../core-services";
import { getBackoffDelay } from "./backoff";
import { type Connection, openConnection } from "./connection";
import {
  type ClientEvent,
  closeCodes,
  type EventOfType,
  hasEventType,
  type ServerEvent,
} from "./socket-events";

/** `closed` follows an expected close, such as going offline; `failed` follows any other. */
export type SocketStatus = "connected" | "closed" | "failed";

/** The account's connection to /chat. Each subscription returns the function that ends it. */
export interface SocketClient {
  store: StoreApi<{ status: SocketStatus }>;
  /** Connects, and reconnects as needed, until the returned function is called. */
  maintainConnection(): () => void;
  /** Valid while the status is `connected`. */
  sendEvent(event: ClientEvent): void;
  subscribe<Type extends ServerEvent["type"]>(
    type: Type,
    listener: (event: EventOfType<Type>) => void,
  ): () => void;
  /** The server replays no event, so a subscriber refetches its data on every connect. */
  subscribeToConnect(listener: (previousStatus: SocketStatus) => void): () => void;
}

export function createSocketClient(core: CoreServices): SocketClient {
  const { gateways, credentials, session, stores, queryClient } = core;
  const store = createStore<{ status: SocketStatus }>(() => ({ status: "closed" }));
  const events = createEmitter<ServerEvent>();
  let connection: Connection | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isOnline = false;
  let rejectedToken: string | null = null;
  // Changes with each disconnect, which voids a connect that is still waiting for its token.
  let generation = 0;

  async function connect(): Promise<void> {
    const initialGeneration = generation;
    const accessToken = await getAcceptableToken().catch(() => null);
    if (generation !== initialGeneration) {
      return;
    }
    if (accessToken === null) {
      scheduleReconnect("failed");
      return;
    }
    connection = openConnection(gateways.server, accessToken, {
      onEvent: handleEvent,
      onClose: (code) => handleClose(code, accessToken),
    });
  }

  async function getAcceptableToken(): Promise<string> {
    const token = await credentials.getAccessToken();
    return token === rejectedToken ? credentials.refreshAccessToken(token) : token;
  }

  function disconnect(status: SocketStatus): void {
    generation += 1;
    clearTimeout(retryTimer);
    connection?.close();
    connection = null;
    store.setState({ status });
  }

  function reconnectNow(): void {
    disconnect("closed");
    failureCount = 0;
    if (isOnline) {
      void connect();
    }
  }

  function scheduleReconnect(status: SocketStatus): void {
    disconnect(status);
    failureCount += 1;
    // In the background, the app's return makes the next attempt.
    if (focusManager.isFocused()) {
      retryTimer = setTimeout(connect, getBackoffDelay(failureCount));
    }
  }

  function handleEvent(event: ServerEvent): void {
    if (store.getState().status !== "connected") {
      failureCount = 0;
      store.setState({ status: "connected" });
    }
    events.emit(event);
  }

  function handleClose(code: number, accessToken: string): void {
    scheduleReconnect(code === closeCodes.notAuthenticated ? "closed" : "failed");
    if (code === closeCodes.notAuthenticated) {
      rejectedToken = accessToken;
    } else if (code === closeCodes.inactive) {
      void session.endSession("inactive");
    } else if (code === closeCodes.chatDisabled) {
      void invalidateRoots(queryClient, queryRoots.me);
    }
  }

  function maintainConnection(): () => void {
    const unsubscribeFromNetwork = gateways.network.subscribe((isNetworkOnline) => {
      isOnline = isNetworkOnline;
      reconnectNow();
    });
    // The system can end a suspended app's socket with no close event, so it is always replaced.
    const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
      if (isFocused) {
        reconnectNow();
      }
    });
    const closeSocket = (): void => disconnect("closed");
    return combineCleanups([
      unsubscribeFromNetwork,
      unsubscribeFromFocus,
      // An event between the sign-out's erasure and React's cleanup would reach the next account.
      stores.session.subscribe(({ status }) => status !== "signedIn" && closeSocket()),
      closeSocket,
    ]);
  }

  return {
    store,
    maintainConnection,
    sendEvent: (event) => connection?.sendEvent(event),
    subscribe: (type, listener) =>
      events.subscribe((event) => hasEventType(event, type) && listener(event)),
    subscribeToConnect: (listener) =>
      store.subscribe(
        ({ status }, previous) => status === "connected" && listener(previous.status),
      ),
  };
}
