import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { combineCleanups } from "@/lib/cleanups";
import type { Message, UnreadMessages } from "@/types/api";

import { invalidateRoots } from "../cache/query-client";
import { queryRoots } from "../cache/query-roots";
import type { SocketClient } from "../socket/socket-client";
import type { Outbox } from "./outbox";
import {
  appendMessage,
  applyReadEvent,
  containsClientId,
  hasSequenceGap,
  THREAD_QUERY_KEY,
  type ThreadPages,
  UNREAD_QUERY_KEY,
} from "./thread-pages";

/** Applies the socket's events to the cached thread, until the returned function is called. */
export function startThreadSync(
  queryClient: QueryClient,
  socket: SocketClient,
  outbox: Outbox,
): () => void {
  const getThread = (): ThreadPages | undefined => queryClient.getQueryData(THREAD_QUERY_KEY);

  /** `update` must be idempotent: a response in flight can predate it, so it runs again after. */
  function updateQuery<Data>(queryKey: QueryKey, update: (data?: Data) => Data | undefined): void {
    const applyUpdate = (): unknown => queryClient.setQueryData<Data>(queryKey, update);
    applyUpdate();
    const query = queryClient.getQueryCache().find({ queryKey });
    if (query?.state.fetchStatus === "fetching") {
      query.promise?.then(applyUpdate, () => undefined);
    }
  }

  function addMessage(message: Message): void {
    updateQuery<ThreadPages>(THREAD_QUERY_KEY, (thread) => appendMessage(thread, message));
    fetchMissingMessages();
  }

  function fetchMissingMessages(): void {
    if (hasSequenceGap(getThread())) {
      void refetchMessages();
    }
  }

  function setUnreadCount({ unreadCount }: UnreadMessages): void {
    updateQuery<UnreadMessages>(UNREAD_QUERY_KEY, () => ({ unreadCount }));
  }

  async function refetchMessages(): Promise<void> {
    // Invalidation alone would reuse a first load that started before the missed event.
    await queryClient.cancelQueries({
      queryKey: [queryRoots.messages],
      predicate: ({ state }) => state.data === undefined,
    });
    await invalidateRoots(queryClient, queryRoots.messages);
  }

  /** The history confirms a message whose acknowledgement was lost. */
  function removeStoredMessages(): void {
    for (const { clientId } of outbox.store.getState().messages) {
      if (containsClientId(getThread(), clientId)) {
        outbox.removeMessage(clientId);
      }
    }
  }

  return combineCleanups([
    socket.subscribeToConnect(refetchMessages),
    // Repeats the refetch for a gap if the first one failed.
    socket.subscribe("pong", fetchMissingMessages),
    socket.subscribe("message.ack", ({ message }) => addMessage(message)),
    socket.subscribe("message.new", (event) => {
      setUnreadCount(event);
      addMessage(event.message);
    }),
    socket.subscribe("message.read", (event) => {
      setUnreadCount(event);
      updateQuery<ThreadPages>(
        THREAD_QUERY_KEY,
        (thread) => thread && applyReadEvent(thread, event),
      );
    }),
    queryClient
      .getQueryCache()
      .subscribe(({ type }) => type === "updated" && removeStoredMessages()),
  ]);
}
