import type { InfiniteData } from "@tanstack/react-query";

import type { Message, MessagePage, MessageReadEvent } from "@/types/api";

import { queryRoots } from "../cache/query-roots";

export const THREAD_QUERY_KEY = [queryRoots.messages, "thread"];
export const UNREAD_QUERY_KEY = [queryRoots.messages, "unread"];

/** The loaded part of the thread, newest message first. */
export type ThreadPages = InfiniteData<MessagePage, string | null>;

const EMPTY_THREAD: ThreadPages = { pages: [{ results: [], next: null }], pageParams: [null] };

function getNewestSequence(thread: ThreadPages | undefined): number {
  return thread?.pages[0]?.results[0]?.sequence ?? 0;
}

/** True when a message is missing that no older page will supply. */
export function hasSequenceGap(thread: ThreadPages = EMPTY_THREAD): boolean {
  const messages = thread.pages.flatMap(({ results }) => results);
  const oldestSequence = (thread.pages.at(-1)?.next && messages.at(-1)?.sequence) || 1;
  return getNewestSequence(thread) - oldestSequence >= messages.length;
}

/** Ignores a message that is not the newest: the thread has it, or the gap causes a refetch. */
export function appendMessage(thread: ThreadPages | undefined, message: Message): ThreadPages {
  const { pages, pageParams } = thread ?? EMPTY_THREAD;
  const isNewest = message.sequence > getNewestSequence(thread);
  return {
    pageParams,
    pages: pages.map((page, index) =>
      isNewest && index === 0 ? { ...page, results: [message, ...page.results] } : page,
    ),
  };
}

export function applyReadEvent(
  { pages, pageParams }: ThreadPages,
  { fromStaff, upToSequence, readAt }: MessageReadEvent,
): ThreadPages {
  const markRead = (message: Message): Message =>
    message.readAt === null && message.fromStaff === fromStaff && message.sequence <= upToSequence
      ? { ...message, readAt }
      : message;
  return {
    pageParams,
    pages: pages.map((page) => ({ ...page, results: page.results.map(markRead) })),
  };
}

export function containsClientId(thread: ThreadPages | undefined, clientId: string): boolean {
  const pages = thread?.pages ?? [];
  return pages.some(({ results }) => results.some((message) => message.clientId === clientId));
}
