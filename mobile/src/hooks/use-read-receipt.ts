import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useEffect } from "react";

import { queryRoots } from "@/services/cache/query-roots";
import { UNREAD_QUERY_KEY } from "@/services/messaging/thread-pages";
import type { Message } from "@/types/api";

import { useIsForeground } from "./use-is-foreground";
import { useInvalidate } from "./use-refresh";
import { useServices } from "./use-services";
import { useSocketConnected } from "./use-socket-connected";

/** Marks the staff's `messages` read while the screen is focused and the app is in the foreground. */
export function useReadReceipt(messages: Message[]): void {
  const { api, queryClient } = useServices();
  const invalidate = useInvalidate();
  const isScreenFocused = useIsFocused();
  const isForeground = useIsForeground();
  // A dependency only so that a reconnect repeats a receipt that failed.
  const isConnected = useSocketConnected();
  const upToSequence = messages.find(({ fromStaff, readAt }) => fromStaff && !readAt)?.sequence;

  const { mutate: sendReceipt } = useMutation({
    mutationFn: (body: { upToSequence: number }) => api.POST("/messages/read", { body }),
    onSuccess: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: UNREAD_QUERY_KEY }),
        invalidate(queryRoots.notifications),
      ]),
  });

  useEffect(() => {
    if (upToSequence && isScreenFocused && isForeground) {
      sendReceipt({ upToSequence });
    }
  }, [sendReceipt, upToSequence, isScreenFocused, isForeground, isConnected]);
}
