import { getLocalDate } from "@/lib/datetime";
import { formatRelativeDate } from "@/lib/format-datetime";
import type { QueuedMessage } from "@/services/messaging/outbox-storage";
import type { Message } from "@/types/api";

export type ThreadMessage = Message | QueuedMessage;

export interface ThreadRow {
  /** A message keeps its key when it leaves the queue, so its row stays mounted. */
  key: string;
  /** Set on the first message of each day. */
  dayLabel: string | null;
  message: ThreadMessage;
}

export function isUnsent(message: ThreadMessage): message is QueuedMessage {
  return "localState" in message;
}

/** Returns the `history`, oldest first, followed by the `unsentMessages` that it does not hold. */
export function buildThreadRows(
  history: Message[],
  unsentMessages: QueuedMessage[],
  today: string,
): ThreadRow[] {
  const storedClientIds = new Set(history.map(({ clientId }) => clientId));
  const messages: ThreadMessage[] = [
    ...[...history].reverse(),
    ...unsentMessages.filter(({ clientId }) => !storedClientIds.has(clientId)),
  ];
  const dates = messages.map((message) =>
    isUnsent(message) ? today : getLocalDate(message.sentAt),
  );
  return messages.map((message, index) => {
    const date = dates[index] ?? today;
    const dayLabel = date === dates[index - 1] ? null : formatDayLabel(date, today);
    return { key: getMessageKey(message), dayLabel, message };
  });
}

function getMessageKey(message: ThreadMessage): string {
  return isUnsent(message) || message.clientId ? `client:${message.clientId}` : message.id;
}

function formatDayLabel(date: string, today: string): string {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return formatRelativeDate(date, today, isThisYear ? "weekdayLong" : "longWithYear");
}
