import type { ServerEvent } from "@/services/socket/socket-events";
import type { Attachment, AttachmentKind, Center, Message, MessageReadEvent } from "@/types/api";

import { requireRow } from "../http";
import { getLocalNow } from "../local-time";
import { buildAttachment, buildMessage, type StoredAttachment } from "../state/messaging";
import type { ServerState } from "../state/server-state";

export function getAccountCenter(state: ServerState, accountId: string): Center {
  const { centerId } = requireRow(state.accounts.find(({ id }) => id === accountId));
  return requireRow(state.centers.find(({ id }) => id === centerId));
}

export function publishEvent(state: ServerState, accountId: string, event: ServerEvent): void {
  state.messaging.events.emit({ accountId, event });
}

/** Oldest first. */
export function listMessages(state: ServerState, accountId: string): Message[] {
  return state.messaging.messages.filter((message) => message.accountId === accountId);
}

export function getUnreadCount(state: ServerState, accountId: string): number {
  return listMessages(state, accountId).filter(({ fromStaff, readAt }) => fromStaff && !readAt)
    .length;
}

export function addMessage(
  state: ServerState,
  accountId: string,
  fields: Partial<Message>,
): Message {
  const message = buildMessage({
    id: state.createId(),
    accountId,
    sequence: listMessages(state, accountId).length + 1,
    sentAt: getLocalNow(getAccountCenter(state, accountId)),
    ...fields,
  });
  state.messaging.messages.push(message);
  const unreadCount = getUnreadCount(state, accountId);
  publishEvent(state, accountId, { type: "message.new", message, unreadCount });
  return message;
}

export function markMessagesRead(
  state: ServerState,
  accountId: string,
  range: Pick<MessageReadEvent, "fromStaff" | "upToSequence">,
): void {
  const readAt = getLocalNow(getAccountCenter(state, accountId));
  for (const message of listMessages(state, accountId).slice(0, range.upToSequence)) {
    if (message.fromStaff === range.fromStaff) {
      message.readAt ??= readAt;
    }
  }
  const unreadCount = getUnreadCount(state, accountId);
  publishEvent(state, accountId, { type: "message.read", ...range, readAt, unreadCount });
}

export function addAttachment(
  state: ServerState,
  accountId: string,
  kind: AttachmentKind,
  content: Blob | null = null,
): Attachment {
  const attachment = buildAttachment(state.createId(), kind);
  state.messaging.attachments.push({ accountId, attachment, content });
  return attachment;
}

export function getAttachment(
  state: ServerState,
  accountId: string,
  url: string,
): StoredAttachment {
  return requireRow(
    state.messaging.attachments.find(
      (row) => row.accountId === accountId && row.attachment.url === url,
    ),
  );
}
